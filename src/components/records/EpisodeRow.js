import { useNavigation } from "@react-navigation/native";
import { CardLink } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Hint, Text } from "@/components/base/Text";
import { namesThatFit } from "@/entities/text/text";
import { Routes } from "@/routes";
import { IntensityChip } from "./IntensityChip";

// About what a row's second line holds on a narrow phone.
export const ROW_CHARACTERS = 28;

// Shows that there is a note, and of its text only what a search found, since a row can be read over a shoulder.
export function EpisodeRow({ episode, when }) {
  const navigation = useNavigation();
  const { id, intensity, hasNote, matches } = episode;
  const triggers = namesThatFit(episode.triggers, ROW_CHARACTERS) || null;
  const found =
    matches
      .filter((match) => !triggers?.includes(match))
      .map((match) => `“${match}”`)
      .join(", ") || null;
  return (
    <CardLink
      testID="episode-row"
      aria-label={[`Intensity ${intensity}`, when, triggers, found, hasNote && "has a note"].filter(Boolean).join(", ")}
      leading={<IntensityChip level={intensity} />}
      trailing={hasNote && <Icon name="note" tone="outline" size={20} />}
      onPress={() => navigation.navigate(Routes.episode, { id })}
    >
      <Text isStrong>{when}</Text>
      {triggers && <Hint>{triggers}</Hint>}
      {found && (
        <Hint tone="action" isStrong>
          {found}
        </Hint>
      )}
    </CardLink>
  );
}
