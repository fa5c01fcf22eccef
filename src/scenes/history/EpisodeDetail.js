import { useCallback } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Hint, Text } from "@/components/base/Text";
import { DeleteEpisodeButton } from "@/components/records/DeleteEpisodeButton";
import { Screen } from "@/components/screen/Screen";
import { useAttempt } from "@/hooks/useAttempt";
import { useClose } from "@/hooks/useClose";
import { useQuery } from "@/hooks/useQuery";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { Story } from "./Story";

const TOPICS = ["episodes", "drafts"];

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
              <Hint>Tap Edit to finish them.</Hint>
            </View>
          )}
          <Story episode={episode} />
          <DeleteEpisodeButton onConfirm={remove} />
        </>
      )}
    </Screen>
  );
}
