import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

// A leaf points up from its stalk at 0 0, and is 40 long.
const LEAVES = {
  oval: { outline: "M0 0C-11-9-11-28 0-40C11-28 11-9 0 0Z", vein: "M0 0V-29M0-11l-4-5M0-18l4-5" },
};

// On a grid of 120. Each leaf is `[x, y, degrees, scale]`.
const PLANTS = {
  sage: {
    leaf: "oval",
    stems: "M58 112C57 92 62 66 61 40M42 112H76",
    leaves: [
      [58, 98, -66, 1],
      [58.4, 91, 64, 1.02],
      [59.6, 76, -52, 0.9],
      [60.3, 69, 52, 0.88],
      [61, 54, -40, 0.68],
      [61, 50, 42, 0.66],
      [61, 40, 2, 0.7],
    ],
  },
};

// A line drawing that fits whatever room it is given. It is decoration, and never changes with use.
export function Plant({ name, className }) {
  const { colors } = useTheme();
  const { leaf, stems, leaves } = PLANTS[name];
  return (
    <View aria-hidden className={className}>
      <Svg style={{ position: "absolute" }} width="100%" height="100%" viewBox="0 0 120 120">
        <Circle cx={60} cy={64} r={50} fill={colors.tint} />
        <G fill="none" stroke={colors.action} strokeLinecap="round" strokeLinejoin="round">
          <Path d={stems} strokeWidth={1.3} />
          {leaves.map(([x, y, degrees, scale]) => (
            <G key={`${x} ${y} ${degrees}`} transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}>
              <Path d={LEAVES[leaf].outline} fill={colors.card} strokeWidth={1.2 / scale} />
              <Path d={LEAVES[leaf].vein} strokeWidth={0.8 / scale} />
            </G>
          ))}
        </G>
      </Svg>
    </View>
  );
}
