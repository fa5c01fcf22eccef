import { View } from "react-native";
import { Segments } from "@/components/inputs/Segments";
import { TIMINGS } from "@/entities/episode/episode";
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
    <View className="flex-row">
      <Segments label="Timing" isFullWidth options={OPTIONS} value={timing} onChange={setTiming} />
    </View>
  );
}
