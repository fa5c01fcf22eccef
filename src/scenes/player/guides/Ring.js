import { View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle, G } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// An arc from twelve o'clock, as long as the shared value `fraction` says, centred in its parent.
export function Ring({ size, width, fraction, tone = "action" }) {
  const { colors } = useTheme();
  const radius = (size - width) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", stroke: colors[tone], strokeWidth: width };
  const arc = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - fraction.get()) }));

  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center">
      <Svg width={size} height={size}>
        <Circle {...circle} strokeOpacity={0.16} />
        <G transform={`rotate(-90 ${size / 2} ${size / 2})`}>
          <AnimatedCircle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arc}
          />
        </G>
      </Svg>
    </View>
  );
}
