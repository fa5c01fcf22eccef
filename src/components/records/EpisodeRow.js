import { useNavigation } from "@react-navigation/native";
import { CardLink } from "@/components/base/Card";
import { Icon } from "@/components/base/Icon";
import { Hint, Text } from "@/components/base/Text";
import { Routes } from "@/routes";
import { IntensityChip } from "./IntensityChip";

// Shows that there is a note, and of its text only what a search found, since a row can be read over a shoulder.
export function EpisodeRow({ episode, when }) {
  const navigation = useNavigation();
  const { id, intensity, firstTrigger, triggerCount, hasNote, match } = episode;
  const triggers = triggerCount > 1 ? `${firstTrigger} and ${triggerCount - 1} more` : firstTrigger;
  const found = match && match !== firstTrigger && `“${match}”`;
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
