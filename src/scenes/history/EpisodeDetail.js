import { useCallback } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { Heading, Hint, Text } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { DeleteEpisodeButton } from "@/components/records/DeleteEpisodeButton";
import { IntensityChip } from "@/components/records/IntensityChip";
import { LinkedSession } from "@/components/records/LinkedSession";
import { Screen } from "@/components/screen/Screen";
import { TIMINGS } from "@/entities/episode/episode";
import { outOfTen, wordFor } from "@/entities/episode/intensity";
import { chosenTags, TAG_KINDS, usesIn } from "@/entities/episode/tag";
import { useAttempt } from "@/hooks/useAttempt";
import { useClose } from "@/hooks/useClose";
import { useQuery } from "@/hooks/useQuery";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useTimeWords } from "@/stores/device";
import { useAllTags } from "@/stores/tags";
import { NoteText } from "./NoteText";

const TOPICS = ["episodes", "drafts"];

function TagCard({ kind, episode, tags }) {
  const chosen = chosenTags(episode, tags, kind);
  if (chosen.length === 0) return null;
  return (
    <Card title={TAG_KINDS[kind].title}>
      <ChipRow>
        {chosen.map(({ id, name }) => (
          <View key={id} className="max-w-full rounded-control bg-tint px-3 py-1.5">
            <Text>{name}</Text>
          </View>
        ))}
      </ChipRow>
    </Card>
  );
}

function Facts({ episode, tags }) {
  const { moment, intensity, timing, notes } = episode;
  const session = episode.sessions.at(-1);
  const uses = usesIn(episode, tags);
  return (
    <View className="gap-3">
      <Card>
        <Heading>{useTimeWords().nameMoment(moment)}</Heading>
        <View className="flex-row items-center gap-3">
          <IntensityChip level={intensity} />
          <View className="flex-1">
            <Text isStrong>{`${wordFor(intensity)}, ${outOfTen(intensity)}`}</Text>
            <Text tone="muted">{`Timing: ${TIMINGS[timing].name.toLowerCase()}`}</Text>
          </View>
        </View>
      </Card>
      <TagCard kind="triggers" episode={episode} tags={tags} />
      <TagCard kind="signs" episode={episode} tags={tags} />
      {(uses.length > 0 || session) && (
        <Card title="Techniques">
          {uses.map(({ id, name, use }) => (
            <Text key={id}>{`${name}, ${use}`}</Text>
          ))}
          {session && <LinkedSession session={session} />}
        </Card>
      )}
      {notes !== "" && (
        <Card title="Notes">
          <NoteText>{notes}</NoteText>
        </Card>
      )}
    </View>
  );
}

export function EpisodeDetail({ navigation, route }) {
  const { id } = route.params;
  const load = useCallback(
    async () => ({
      episode: await repository.episodes.find(id),
      hasDraft: (await repository.drafts.find(id)) !== null,
    }),
    [id],
  );
  const { episode, hasDraft } = useQuery(TOPICS, load) ?? {};
  const tags = useAllTags();
  const { attempt, failure } = useAttempt();

  const remove = () => attempt(() => repository.episodes.remove(id));

  useClose(episode === null);

  return (
    <Screen
      testID="episode-detail"
      title="Episode"
      hasBack
      failure={failure}
      footer={<Button label="Edit" isLarge onPress={() => navigation.navigate(Routes.editor, { id, isEdit: true })} />}
    >
      {episode && (
        <>
          {hasDraft && (
            <View testID="has-draft" className="rounded-card bg-tint px-4 py-3">
              <Text isStrong>This episode has unsaved changes</Text>
              <Hint>Edit lets you go on with them, or discard them.</Hint>
            </View>
          )}
          <Facts episode={episode} tags={tags} />
          <DeleteEpisodeButton onConfirm={remove} />
        </>
      )}
    </Screen>
  );
}
