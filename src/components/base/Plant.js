import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

// A leaf points up from its stalk at 0 0, and is 40 long.
const LEAVES = {
  oval: { outline: "M0 0C-11-9-11-28 0-40C11-28 11-9 0 0Z", vein: "M0 0V-29M0-11l-4-5M0-18l4-5" },
  slim: { outline: "M0 0C-7-11-6-28 0-40C6-28 7-11 0 0Z", vein: "M0 0V-27" },
  round: { outline: "M0-6C-20-6-20-40 0-40S20-6 0-6Z", vein: "M0 0V-28" },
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
  seedling: {
    leaf: "oval",
    stems: "M60 100C62 88 57 78 59 62M34 102Q60 95 86 102",
    leaves: [
      [59, 76, -62, 0.9],
      [59, 63, 38, 1.08],
    ],
  },
  olive: {
    leaf: "slim",
    stems: "M22 106C46 92 66 68 84 36",
    leaves: [
      [36, 96.6, -14, 0.9],
      [44, 89.8, 98, 0.92],
      [52, 81.8, -22, 0.92],
      [60, 72.6, 92, 0.9],
      [68, 62, -26, 0.82],
      [75, 51.4, 82, 0.76],
      [84, 36, 28, 0.72],
    ],
  },
  eucalyptus: {
    leaf: "round",
    stems: "M64 112C56 88 54 60 62 32",
    leaves: [
      [60, 97, -78, 0.72],
      [58.4, 88, 68, 0.72],
      [57, 72, -66, 0.62],
      [57, 64, 66, 0.62],
      [58.4, 49, -52, 0.5],
      [59.4, 43, 66, 0.48],
      [62, 32, 14, 0.44],
    ],
  },
};

// Any smaller, and the lines run together.
const LEAST_HEIGHT = 80;

function Drawing({ name }) {
  const { colors } = useTheme();
  const { leaf, stems, leaves } = PLANTS[name];
  return (
    <Svg style={{ position: "absolute" }} width="100%" height="100%" viewBox="0 0 120 120">
      <Circle cx={60} cy={64} r={50} fill={colors.tint} />
      <G fill="none" stroke={colors.action} strokeLinecap="round" strokeLinejoin="round">
        <Path d={stems} strokeWidth={1.3} />
        {leaves.map(([x, y, degrees, scale]) => (
          <G key={`${x} ${y}`} transform={`translate(${x} ${y}) rotate(${degrees}) scale(${scale})`}>
            <Path d={LEAVES[leaf].outline} fill={colors.card} strokeWidth={1.2 / scale} />
            <Path d={LEAVES[leaf].vein} strokeWidth={0.8 / scale} />
          </G>
        ))}
      </G>
    </Svg>
  );
}

// A line drawing. It is decoration, and never changes with use.
export const Plant = ({ name }) => (
  <View aria-hidden className="h-32 w-full">
    <Drawing name={name} />
  </View>
);

// Takes only the height that its screen has to spare, so it pushes nothing out of sight.
export function PlantInSpareRoom({ name }) {
  const [hasRoom, setHasRoom] = useState(false);
  return (
    <View
      aria-hidden
      testID="plant"
      className="max-h-60 w-full grow"
      onLayout={({ nativeEvent: { layout } }) => setHasRoom(layout.height >= LEAST_HEIGHT)}
    >
      {hasRoom && <Drawing name={name} />}
    </View>
  );
}
