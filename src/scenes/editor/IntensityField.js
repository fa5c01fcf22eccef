import { View } from "react-native";
import { Problem } from "@/components/base/Problem";
import { Heading, Text } from "@/components/base/Text";
import { LevelBars } from "@/components/inputs/LevelBars";
import { intensityProblem } from "@/entities/episode/episode";
import { wordFor } from "@/entities/episode/intensity";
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
      {/* The word is on the left, over the short bars. */}
      <View className="-mb-1 flex-row flex-wrap items-baseline gap-x-3">
        <Heading size="body">Intensity</Heading>
        <Text testID="intensity-word" tone={level ? "action" : "muted"} isStrong={Boolean(level)}>
          {level ? wordFor(level) : "Not set"}
        </Text>
      </View>
      <LevelBars label="Intensity" testIDPrefix="intensity" value={level} onChange={choose} nameLevel={wordFor} />
      <IntensitySlider level={level} onChange={choose} />
      {/* The key makes a screen reader say it again at each Save. */}
      {refusalCount > 0 && <Problem key={refusalCount} message={intensityProblem(level)} className="mb-2" />}
    </View>
  );
}
