import { useDerivedValue } from "react-native-reanimated";
import { Ring } from "./Ring";

// What is left of the exercise: its time, or its steps if it is untimed.
export function TimeRing({ size, timeline: { total }, position }) {
  const remaining = useDerivedValue(() => 1 - position.get() / total);
  return <Ring size={size} width={size > 200 ? 6 : 4} fraction={remaining} />;
}
