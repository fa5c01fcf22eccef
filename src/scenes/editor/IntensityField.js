import { View } from "react-native";
import { Problem } from "@/components/base/Problem";
import { LevelBars } from "@/components/inputs/LevelBars";
import { intensityProblem } from "@/entities/episode/episode";
import { useTick } from "@/hooks/useTick";
import { IntensitySlider } from "./IntensitySlider";
import { useField, useForm } from "./useField";

export function IntensityField({ refusalCount }) {
  const form = useForm();
  const tick = useTick();
  const [level, setLevel] = useField("intensity");

  function choose(chosen) {
    if (chosen === form.getState().draft.intensity) return;
    tick();
    setLevel(chosen);
  }

  return (
    <View>
      <LevelBars question="How angry, at the worst?" testIDPrefix="intensity" value={level} onChange={choose} />
      <IntensitySlider level={level} onChange={choose} />
      {/* The key makes a screen reader say it again at each Save. */}
      {refusalCount > 0 && <Problem key={refusalCount} message={intensityProblem(level)} className="mb-2" />}
    </View>
  );
}
