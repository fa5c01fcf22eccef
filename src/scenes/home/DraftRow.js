import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Icon } from "@/components/base/Icon";
import { Problem } from "@/components/base/Problem";
import { Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { IntensityChip } from "@/components/records/IntensityChip";
import { useAttempt } from "@/hooks/useAttempt";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useTimeWords } from "@/stores/device";
import { confirm } from "@/stores/dialog";

export function DraftRow({ draft: { id, isEdit, intensity, moment } }) {
  const navigation = useNavigation();
  const { nameMoment } = useTimeWords();
  const { attempt, failure } = useAttempt();
  const title = isEdit ? "Unsaved changes" : "Unfinished log";
  const when = moment ? nameMoment(moment) : "No time set";
  const name = [intensity && `Intensity ${intensity}`, title, when].filter(Boolean).join(", ");

  async function discard() {
    const message = `${name}. ${isEdit ? "The saved episode stays as it is." : "This cannot be undone."}`;
    if (await confirm({ title: "Discard this draft?", message, confirmLabel: "Discard" })) {
      attempt(() => repository.drafts.remove(id));
    }
  }

  return (
    <>
      <View className="flex-row items-center rounded-card bg-tint pr-1">
        <Touchable
          testID="draft-row"
          aria-label={name}
          className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4"
          onPress={() => navigation.navigate(Routes.editor, { id, isDraftWanted: true, isEdit })}
        >
          {intensity ? (
            <IntensityChip level={intensity} />
          ) : (
            <View className="w-10 items-center">
              <Icon name="pencil" tone="action" size={20} />
            </View>
          )}
          <View className="flex-1">
            <Text>{title}</Text>
            <Hint>{when}</Hint>
          </View>
        </Touchable>
        <Button testID="discard-draft" aria-label={`Discard: ${name}`} icon="bin" variant="text" onPress={discard} />
      </View>
      <Problem message={failure} />
    </>
  );
}
