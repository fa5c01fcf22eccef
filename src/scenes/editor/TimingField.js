import { Segments } from "@/components/inputs/Segments";
import { TIMINGS } from "@/entities/episode/episode";
import { useField } from "./useField";

const OPTIONS = Object.entries(TIMINGS).map(([value, { name, meaning }]) => ({
  value,
  label: name,
  caption: meaning,
  spokenLabel: `${name}, ${meaning}`,
  testID: `timing-${value}`,
}));

export function TimingField() {
  const [timing, setTiming] = useField("timing");
  return <Segments label="Timing" options={OPTIONS} value={timing} onChange={setTiming} />;
}
