import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { ChipRow } from "@/components/Chip";
import { Problem } from "@/components/Problem";
import { Hint, Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { countOf } from "@/entities/text";
import { useAttempt } from "@/hooks/useAttempt";
import { confirm } from "@/stores/dialog";

function RenameForm({ trigger, onClose }) {
  const [name, setName] = useState(trigger.name);
  const { attempt, failure } = useAttempt();
  const save = async () => (await attempt(({ triggers }) => triggers.rename(trigger.id, name))) && onClose();
  return (
    <View className="gap-2">
      <TextField
        label={`New name for ${trigger.name}`}
        autoFocus
        value={name}
        hasProblem={Boolean(failure)}
        onChangeText={setName}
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

const deletionWarning = (name, episodeCount) => ({
  title: `Delete “${name}”?`,
  message:
    episodeCount > 0
      ? `It will be removed from ${countOf(episodeCount, "episode")}. No episode is deleted.`
      : "No episode uses it.",
  confirmLabel: "Delete",
});

export function TriggerRow({ trigger }) {
  const { id, name, isPreset, archived } = trigger;
  const [isRenaming, setIsRenaming] = useState(false);
  const { attempt, failure } = useAttempt();

  const toggleArchived = () => attempt(({ triggers }) => triggers.setArchived(id, !archived));
  const remove = () =>
    attempt(async ({ triggers }) => {
      if (await confirm(deletionWarning(name, await triggers.countEpisodes(id)))) await triggers.remove(id);
    });
  const action = (label, onPress) => (
    <Button label={label} aria-label={`${label} ${name}`} variant="text" shouldGuardNextTap onPress={onPress} />
  );

  return (
    <View testID="trigger-row" className="gap-2 rounded-card border border-line bg-card px-4 py-2">
      {isRenaming ? (
        <RenameForm trigger={trigger} onClose={() => setIsRenaming(false)} />
      ) : (
        <View className={isPreset ? "flex-row flex-wrap items-center justify-between" : ""}>
          <View className="max-w-full">
            <Text isStrong>{name}</Text>
            <Hint>{`${isPreset ? "Preset" : "Custom"}${archived ? ", archived" : ""}`}</Hint>
          </View>
          <View className="-mx-3 flex-row flex-wrap">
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
