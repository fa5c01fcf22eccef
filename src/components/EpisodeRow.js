import { useNavigation } from "@react-navigation/native";
import { outOfTen } from "@/entities/intensity";
import { Routes } from "@/routes";
import { CardLink } from "./Card";
import { IntensityChip } from "./IntensityChip";
import { Hint, Text } from "./Text";

// Shows no note text, since a row can be read over a shoulder.
export function EpisodeRow({ episode, when }) {
  const navigation = useNavigation();
  const { id, intensity, firstTrigger } = episode;
  return (
    <CardLink
      testID="episode-row"
      aria-label={[when, `intensity ${outOfTen(intensity)}`, firstTrigger].filter(Boolean).join(", ")}
      leading={<IntensityChip level={intensity} />}
      onPress={() => navigation.navigate(Routes.episode, { id })}
    >
      <Text isStrong>{when}</Text>
      {firstTrigger && <Hint>{firstTrigger}</Hint>}
    </CardLink>
  );
}
