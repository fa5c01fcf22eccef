import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { Hint, Text } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { TextField } from "@/components/inputs/TextField";
import { TAG_KINDS } from "@/entities/episode/tag";
import { countOf } from "@/entities/text/text";
import { useAttempt } from "@/hooks/useAttempt";
import { useUntilInView } from "@/hooks/useUntilInView";
import { repository } from "@/services/database/repository";
import { confirm } from "@/stores/dialog";

function RenameForm({ kind, tag, onClose }) {
  const [name, setName] = useState(tag.name);
  const { attempt, failure, dismiss } = useAttempt();
  const save = async () => (await attempt(() => repository[kind].rename(tag.id, name))) && onClose();
  return (
    <View className="gap-2 py-2">
      <TextField
        label={`New name for ${tag.name}`}
        testID="new-name"
        autoFocus
        value={name}
        hasProblem={Boolean(failure)}
        onChangeText={(typed) => {
          setName(typed);
          dismiss();
        }}
        onSubmitEditing={save}
      />
      <Problem message={failure} />
      <ChipRow>
        <Button label="Save" shouldGuardNextTap onPress={save} />
        <Button label="Cancel" shouldGuardNextTap variant="outline" onPress={onClose} />
      </ChipRow>
    </View>
  );
}

function deletionWarning(name, { episodes, drafts }) {
  const holders = [episodes > 0 && countOf(episodes, "episode"), drafts > 0 && countOf(drafts, "draft")].filter(
    Boolean,
  );
  const message =
    holders.length > 0
      ? `It will be removed from ${holders.join(" and ")}. Nothing else is deleted.`
      : "No episode uses it.";
  return { title: `Delete “${name}”?`, message, confirmLabel: "Delete" };
}

export function TagRow({ kind, tag, isFirst }) {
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
    <View
      testID={`${TAG_KINDS[kind].singular}-row`}
      className={`border-line py-0.5 ${isFirst ? "border-t-0" : "border-t"}`}
    >
      {isRenaming ? (
        <RenameForm kind={kind} tag={tag} onClose={() => setIsRenaming(false)} />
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
