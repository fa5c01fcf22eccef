import { useRef, useState } from "react";
import { nameProblem } from "@/entities/trigger";
import { useAttempt } from "@/hooks/useAttempt";
import { useForm } from "./useField";

// Adding the typed trigger name, which both its own button and Save do.
export function useTriggerEntry() {
  const form = useForm();
  const { attempt, failure, isWorking } = useAttempt();
  // The problem belongs to the name that caused it, and is shown only while the field holds that name.
  const [problem, setProblem] = useState(null);
  const adding = useRef(null);

  // Whatever was typed after the tap is the start of the next name.
  const select = (triggerId, name) =>
    form.change(({ triggerIds, triggerName }) => ({
      triggerIds: [...new Set([...triggerIds, triggerId])],
      triggerName: triggerName.startsWith(name) ? triggerName.slice(name.length) : triggerName,
    }));

  async function addTypedName() {
    const name = form.getState().draft.triggerName;
    let found;
    const didWrite = await attempt(async ({ triggers }) => {
      found = nameProblem(name, await triggers.list());
      setProblem(found && { ...found, name });
      if (!found) select(await triggers.add(name), name);
    });
    return didWrite && !found;
  }

  // Resolves to whether the name was added. Taps that overlap share one attempt.
  const add = () => (adding.current ??= addTypedName().finally(() => (adding.current = null)));

  const adoptDuplicate = () =>
    attempt(async ({ triggers }) => {
      const { duplicate, name } = problem;
      if (duplicate.archived) await triggers.setArchived(duplicate.id, false);
      select(duplicate.id, name);
      setProblem(null);
    });

  return { problem, failure, isWorking, add, adoptDuplicate };
}
