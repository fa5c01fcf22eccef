import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { Hint, Text } from "@/components/base/Text";
import { TAG_KINDS } from "@/entities/episode/tag";
import { countOf } from "@/entities/text/text";
import { useAttempt } from "@/hooks/useAttempt";
import { useUntilInView } from "@/hooks/useUntilInView";
import { repository } from "@/services/database/repository";
import { confirm } from "@/stores/dialog";
import { NameForm } from "./NameForm";

function deletionWarning(name, { episodes, drafts }) {
  const holders = [episodes > 0 && countOf(episodes, "episode"), drafts > 0 && countOf(drafts, "draft")].filter(
    Boolean,
  );
  const message =
    holders.length > 0
      ? `It will be removed from ${holders.join(" and ")}. The rest of what you logged stays.`
      : "No episode uses it.";
  return { title: `Delete “${name}”?`, message, confirmLabel: "Delete" };
}

export function TagRow({ kind, tag }) {
  const { id, name, isPreset, archived } = tag;
  const [isRenaming, setIsRenaming] = useState(false);
  const { attempt, failure } = useAttempt();
  const untilInView = useUntilInView();

  const toggleArchived = () => attempt(() => repository[kind].setArchived(id, !archived));
  const remove = () =>
    attempt(async () => {
      const uses = await repository[kind].countUses(id);
      await untilInView();
      if (await confirm(deletionWarning(name, uses))) await repository[kind].remove(id);
    });
  const action = (label, onPress) => (
    <Button label={label} aria-label={`${label} ${name}`} variant="text" isSmall shouldGuardNextTap onPress={onPress} />
  );

  return (
    <View testID={`${TAG_KINDS[kind].singular}-row`} className="py-0.5">
      {isRenaming ? (
        <NameForm
          savedName={name}
          field={{ testID: "new-name", label: `New name for ${name}` }}
          button={{ label: "Save" }}
          write={(newName) => repository[kind].rename(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-x-4">
          {/* Both can shrink, because Yoga counts a row's only flexible child as having no width, and never wraps it. */}
          <View className="max-w-full shrink py-1">
            <Text>{name}</Text>
            {archived && <Hint>Archived</Hint>}
          </View>
          <View className="-mx-3 shrink grow flex-row flex-wrap justify-end">
            {!isPreset && action("Rename", () => setIsRenaming(true))}
            {action(archived ? "Restore" : "Archive", toggleArchived)}
            {!isPreset && action("Delete", remove)}
          </View>
        </View>
      )}
      <Problem message={failure} />
    </View>
  );
}
