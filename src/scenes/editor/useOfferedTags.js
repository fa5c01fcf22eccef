import { useMemo, useState } from "react";
import { tagIdsIn } from "@/entities/episode/tag";
import { useTags } from "@/stores/tags";
import { useForm } from "./useField";

// An archived tag that the form opened with stays on offer, so unticking it can be undone.
export function useOfferedTags(kind) {
  const form = useForm();
  const tags = useTags(kind);
  const [openedWithIds] = useState(() => tagIdsIn(form.getState().draft, kind));
  return useMemo(() => tags.filter((tag) => !tag.archived || openedWithIds.includes(tag.id)), [tags, openedWithIds]);
}
