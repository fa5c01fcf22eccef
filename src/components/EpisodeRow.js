import { useNavigation } from "@react-navigation/native";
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
      aria-label={[`Intensity ${intensity}`, when, firstTrigger].filter(Boolean).join(", ")}
      leading={<IntensityChip level={intensity} />}
      onPress={() => navigation.navigate(Routes.episode, { id })}
    >
      <Text isStrong>{when}</Text>
      {firstTrigger && <Hint>{firstTrigger}</Hint>}
    </CardLink>
  );
}
