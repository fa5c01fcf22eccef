import { useCallback, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { TagChips } from "@/components/inputs/TagChips";
import { TAG_KINDS } from "@/entities/episode/tag";
import { toggleId } from "@/entities/list";
import { TagHeading } from "./TagHeading";
import { useField, useForm } from "./useField";
import { useNameField } from "./useNameField";
import { useOfferedTags } from "./useOfferedTags";

// Triggers or signs, of which any number can be ticked.
export function TagField({ kind, entry }) {
  const tags = useOfferedTags(kind);
  const [selectedIds, setSelectedIds] = useField(TAG_KINDS[kind].field);
  const toggle = useCallback((id) => setSelectedIds((ids) => toggleId(ids, id)), [setSelectedIds]);
  const name = useNameField(kind, entry);
  return (
    <View>
      <TagHeading kind={kind} onAdd={name.open} />
      <View className="gap-2">
        <TagChips kind={kind} tags={tags} selectedIds={selectedIds} onToggle={toggle} />
        {name.field}
      </View>
    </View>
  );
}

// Folded away, unless the form opens with a sign in it.
export function SignField({ entry }) {
  const form = useForm();
  const [isOpen, setIsOpen] = useState(() => {
    const { signIds, signName } = form.getState().draft;
    return signIds.length > 0 || signName !== "";
  });
  if (isOpen) return <TagField kind="signs" entry={entry} />;
  return (
    <Button
      testID="open-signs"
      label="Add early signs"
      icon="down"
      variant="text"
      isSmall
      className="-mx-3 mt-1 self-start"
      aria-expanded={false}
      shouldGuardNextTap
      onPress={() => setIsOpen(true)}
    />
  );
}
