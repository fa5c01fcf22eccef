import { View } from "react-native";
import { Hint } from "@/components/base/Text";
import { Segments } from "@/components/inputs/Segments";
import { TIMINGS } from "@/entities/episode/episode";
import { useCellStyle } from "@/hooks/useCellStyle";
import { useField } from "./useField";

const OPTIONS = Object.entries(TIMINGS).map(([value, { name, meaning }]) => ({
  value,
  label: name,
  spokenLabel: `${name}, ${meaning}`,
  testID: `timing-${value}`,
}));

export function TimingField() {
  const [timing, setTiming] = useField("timing");
  return (
    <View className="max-w-full shrink" style={useCellStyle(176)}>
      <View className="flex-row">
        <Segments label="When you're logging this" isFullWidth options={OPTIONS} value={timing} onChange={setTiming} />
      </View>
      <Hint aria-hidden testID="timing-meaning" className="pt-0.5 text-center">
        {TIMINGS[timing].meaning}
      </Hint>
    </View>
  );
}
