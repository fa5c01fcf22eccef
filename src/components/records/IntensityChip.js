import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { FixedText } from "@/components/base/Text";
import { MAX_LEVEL } from "@/entities/episode/intensity";
import { useTheme } from "@/hooks/useTheme";
import { intensityRamp } from "@/styles/palette";

const RING = { cx: 20, cy: 20, r: 17.5, strokeWidth: 5 };
const AROUND = 2 * Math.PI * RING.r;

// The ring is as full as the level is high, since neighbouring colours alone look alike.
export function IntensityChip({ level }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center">
      <Svg width={40} height={40} style={{ position: "absolute" }}>
        <Circle {...RING} fill={colors.card} stroke={colors.line} />
        <Circle
          {...RING}
          fill="none"
          stroke={intensityRamp[level - 1]}
          strokeDasharray={[(AROUND * level) / MAX_LEVEL, AROUND]}
          transform="rotate(-90 20 20)"
        />
      </Svg>
      <FixedText fontSize={17}>{level}</FixedText>
    </View>
  );
}
