import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "@/hooks/useTheme";
import { useReading } from "@/stores/exercise";
import { StepSeconds } from "./StepSeconds";

// Warm blocks that build up, a second at a time.
function TenseBlocks({ seconds }) {
  const secondsLeft = useReading("stepSecondsLeft");
  return (
    <View className="flex-1 flex-row gap-1">
      {Array.from({ length: seconds }, (_, index) => (
        <View key={index} className={`h-4 flex-1 ${index <= seconds - secondsLeft ? "bg-warm" : "bg-cautionTint"}`} />
      ))}
    </View>
  );
}

// A sage line that ebbs away.
function EbbingLine({ progress, isRelease }) {
  const { colors } = useTheme();
  const ebb = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - progress.get() }] }));
  return (
    <View className={`flex-1 overflow-hidden rounded-full bg-tint ${isRelease ? "h-2" : "h-1"}`}>
      <Animated.View
        style={[{ flex: 1, transformOrigin: "left", backgroundColor: isRelease ? colors.action : colors.outline }, ebb]}
      />
    </View>
  );
}

export function MuscleTimer({ step, progress }) {
  const isTense = step.phase === "tense";
  return (
    <View aria-hidden className="flex-row items-center gap-3 pl-10">
      {isTense ? (
        <TenseBlocks seconds={step.seconds} />
      ) : (
        <EbbingLine progress={progress} isRelease={step.phase === "release"} />
      )}
      <StepSeconds fontSize={22} tone={isTense ? "caution" : "action"} className="w-7" />
    </View>
  );
}
