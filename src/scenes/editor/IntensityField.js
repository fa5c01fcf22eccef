import { View } from "react-native";
import { LevelBars } from "@/components/LevelBars";
import { Problem } from "@/components/Problem";
import { Heading, Text } from "@/components/Text";
import { intensityProblem } from "@/entities/episode";
import { wordFor } from "@/entities/intensity";
import { useTick } from "@/hooks/useTick";
import { IntensityGauge } from "./IntensityGauge";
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
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>Intensity</Heading>
        <Text
          testID="intensity-word"
          size={level ? "lead" : "body"}
          tone={level ? "action" : "muted"}
          isStrong={Boolean(level)}
        >
          {level ? `${level} · ${wordFor(level)}` : "Not set"}
        </Text>
      </View>
      <IntensityGauge level={level} onChange={choose} />
      <LevelBars label="Intensity" testIDPrefix="intensity" value={level} onChange={choose} nameLevel={wordFor} />
      {/* The key makes a screen reader say it again at each Save. */}
      {refusalCount > 0 && <Problem key={refusalCount} message={intensityProblem(level)} />}
    </View>
  );
}
