import { useRef, useState } from "react";
import { nameProblem } from "@/entities/trigger";
import { getRepository } from "@/stores/database";
import { changeDraft, formOf } from "@/stores/drafts";

// Adding the typed trigger name, which both its own button and Save do. A failed write rejects.
export function useTriggerEntry(id) {
  // The problem belongs to the name that caused it, and is shown only while the field holds that name.
  const [problem, setProblem] = useState(null);
  const adding = useRef(null);

  // Whatever was typed after the tap is the start of the next name.
  const select = (triggerId, name) =>
    changeDraft(id, ({ triggerIds, triggerName }) => ({
      triggerIds: [...new Set([...triggerIds, triggerId])],
      triggerName: triggerName.startsWith(name) ? triggerName.slice(name.length) : triggerName,
    }));

  async function addTypedName() {
    const name = formOf(id).draft.triggerName;
    const { triggers } = await getRepository();
    const found = nameProblem(name, await triggers.list());
    setProblem(found && { ...found, name });
    if (!found) select(await triggers.add(name), name);
    return !found;
  }

  // Resolves to whether the name was added. Taps that overlap share one attempt.
  const add = () => (adding.current ??= addTypedName().finally(() => (adding.current = null)));

  async function adoptDuplicate() {
    const { duplicate, name } = problem;
    if (duplicate.archived) await (await getRepository()).triggers.setArchived(duplicate.id, false);
    select(duplicate.id, name);
    setProblem(null);
  }

  return { problem, add, adoptDuplicate };
}
