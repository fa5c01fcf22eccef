import { View } from "react-native";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { useCellStyle } from "@/hooks/useCellStyle";

const NARROWEST_SEGMENT = 56;

// A few short choices on one track, of which one is on. An option is `{ value, label, spokenLabel, testID }`.
// The segments are equally wide, so choosing one moves none. `isLarge` is for the SOS path.
// `isPinned` is for a track that cannot scroll away, and so must stay on one line.
export function Segments({
  label,
  options,
  value,
  onChange,
  segmentWidth = 64,
  isLarge = false,
  isFullWidth = false,
  isPinned = false,
}) {
  const cell = useCellStyle(NARROWEST_SEGMENT);
  const track = { ...useCellStyle(options.length * segmentWidth), flexGrow: isFullWidth ? 1 : 0.35 };
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full shrink flex-row flex-wrap" style={track}>
      <View className={`absolute inset-x-0 rounded-sheet bg-tint ${isLarge ? "inset-y-1" : "inset-y-0"}`} />
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          testID={option.testID}
          aria-label={option.spokenLabel ?? option.label}
          aria-checked={option.value === value}
          className={`px-0.5 ${isLarge ? "py-1.5" : "py-0.5"}`}
          style={isPinned ? { flex: 1 } : cell}
          onPress={() => onChange(option.value)}
        >
          <View
            className={`min-h-11 grow justify-center rounded-sheet border-2 ${option.value === value ? "border-action bg-card" : "border-transparent bg-transparent"}`}
          >
            <Text size={isPinned ? "caption" : "compact"} isStrong={option.value === value} className="text-center">
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
