import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { Hint, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { momentAt } from "@/entities/moment";
import { Routes } from "@/routes";
import { nameMoment } from "@/services/timeWords";
import { useToday } from "@/stores/device";

export function DraftRow({ draft }) {
  const navigation = useNavigation();
  const title = draft.isEdit ? "Unsaved changes to an episode" : "Unfinished log";
  const when = nameMoment(momentAt(draft.updatedAt), useToday());
  return (
    <Touchable
      testID="draft-row"
      aria-label={`${title}, ${when}`}
      className="min-h-14 flex-row items-center gap-3 rounded-card bg-tint px-4 py-2"
      onPress={() => navigation.navigate(Routes.editor, { id: draft.id, isDraftWanted: true, isEdit: draft.isEdit })}
    >
      <Icon name="pencil" tone="action" size={20} />
      <View className="flex-1">
        <Text>{title}</Text>
        <Hint>{when}</Hint>
      </View>
      <Icon name="forward" tone="outline" size={18} />
    </Touchable>
  );
}
