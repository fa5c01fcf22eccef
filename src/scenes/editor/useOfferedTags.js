import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { tagIdsIn } from "@/entities/episode/tag";
import { useEverChosen } from "@/hooks/useEverChosen";
import { useTags } from "@/stores/tags";
import { useFormValue } from "./useField";

// An archived tag that the form has held stays on offer, so unticking it can be undone.
export function useOfferedTags(kind) {
  const tags = useTags(kind);
  const heldIds = useEverChosen(useFormValue(useShallow(({ draft }) => tagIdsIn(draft, kind))));
  return useMemo(() => tags.filter((tag) => !tag.archived || heldIds.includes(tag.id)), [tags, heldIds]);
}
