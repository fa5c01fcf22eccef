import { useCallback } from "react";
import { View } from "react-native";
import { TagChips } from "@/components/inputs/TagChips";
import { TAG_KINDS } from "@/entities/episode/tag";
import { toggleId } from "@/entities/list";
import { useField } from "./useField";
import { useNameField } from "./useNameField";
import { useOfferedTags } from "./useOfferedTags";

// Triggers, signs or reactions, of which any number can be ticked.
export function TagField({ kind, entry, heading }) {
  const tags = useOfferedTags(kind);
  const [selectedIds, setSelectedIds] = useField(TAG_KINDS[kind].field);
  const toggle = useCallback((id) => setSelectedIds((ids) => toggleId(ids, id)), [setSelectedIds]);
  const name = useNameField(kind, entry);
  return (
    <View className="gap-2">
      {heading}
      <TagChips kind={kind} tags={tags} selectedIds={selectedIds} onToggle={toggle} lastChip={name.button} />
      {name.field}
    </View>
  );
}
