import { View } from "react-native";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

// A breath's phase is spoken by its label alone, because the next one is only seconds away.
const isBrief = (step) => ["in", "hold", "out", "count"].includes(step.phase);

// Makes a screen reader say each step once. Nothing that changes by the second may be inside it.
export function PhaseRegion({ step, ...props }) {
  useAnnouncement(isBrief(step) || !step.detail ? step.label : `${step.label}. ${step.detail}`);
  return <View accessible aria-live="polite" {...props} />;
}

export function PhaseWords({ step, size = "cue", tone, isCentered = true, minDetailLines = 1 }) {
  const alignment = isCentered ? "text-center" : "";
  return (
    <PhaseRegion step={step}>
      <Text testID="phase-label" size={size} tone={tone} isStrong className={alignment}>
        {step.label}
      </Text>
      {step.detail && (
        <Text
          aria-hidden={isBrief(step)}
          tone={tone ?? "muted"}
          className={`${alignment} ${minDetailLines > 1 ? "min-h-12" : ""}`}
        >
          {step.detail}
        </Text>
      )}
    </PhaseRegion>
  );
}
