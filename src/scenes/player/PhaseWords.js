import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "@/components/base/Text";
import { isBrief, wordsOf } from "@/entities/exercise/script";
import { useAnnouncement } from "@/hooks/useAnnouncement";

// Makes a screen reader say each step once. Nothing that changes by the second may be inside it.
export function PhaseRegion({ step, ...props }) {
  useAnnouncement(wordsOf(step));
  return <View accessible aria-live="polite" {...props} />;
}

// It never gets shorter, or the guide above it would change size with each line of text.
export function PhaseWords({ step, size = "cue", tone, isCentered = true, hasLongLines }) {
  // What was measured at one text size or width says nothing about another.
  const { width, fontScale } = useWindowDimensions();
  const setting = `${width} ${fontScale}`;
  const [measured, setMeasured] = useState(null);
  const tallest = measured?.setting === setting ? measured.height : 0;
  const remember = (height) => height > tallest && setMeasured({ setting, height });
  return (
    <PhaseRegion
      step={step}
      style={{ minHeight: tallest }}
      onLayout={({ nativeEvent: { layout } }) => remember(Math.floor(layout.height))}
    >
      <Text testID="phase-label" size={size} tone={tone} isStrong className={isCentered ? "text-center" : ""}>
        {step.label}
      </Text>
      {step.detail && (
        <Text
          aria-hidden={isBrief(step)}
          tone={tone ?? "muted"}
          className={`${isCentered ? "text-center" : ""} ${hasLongLines ? "min-h-13" : ""}`}
        >
          {step.detail}
        </Text>
      )}
    </PhaseRegion>
  );
}
