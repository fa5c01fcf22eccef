import { useRef, useState } from "react";
import { nameProblem, TAG_KINDS, withTag } from "@/entities/episode/tag";
import { useAttempt } from "@/hooks/useAttempt";
import { repository } from "@/services/database/repository";
import { useForm } from "./useField";

// Adding a name that has been typed, which both its own button and Save do.
export function useTagEntry() {
  const form = useForm();
  const { attempt, failure, isWorking } = useAttempt();
  // By kind. A problem belongs to the name that caused it, and is shown only while the field holds that name.
  const [problems, setProblems] = useState({});
  const adding = useRef({});

  const typedName = (kind) => form.getState().draft[TAG_KINDS[kind].nameField];

  // Whatever was typed after the tap is the start of the next name.
  function select(kind, id, name) {
    const typed = typedName(kind);
    const rest = typed.startsWith(name) ? typed.slice(name.length) : typed;
    form.change((draft) => ({ ...withTag(draft, kind, id), [TAG_KINDS[kind].nameField]: rest }));
  }

  async function addTypedName(kind) {
    const name = typedName(kind);
    let problem;
    const didWrite = await attempt(async () => {
      problem = nameProblem(name, await repository[kind].list(), kind);
      setProblems((others) => ({ ...others, [kind]: problem && { ...problem, name } }));
      if (!problem) select(kind, await repository[kind].add(name), name);
    });
    return didWrite && !problem;
  }

  // Resolves to whether the name was added. Taps that overlap share one attempt.
  const add = (kind) => (adding.current[kind] ??= addTypedName(kind).finally(() => delete adding.current[kind]));

  const adoptDuplicate = (kind) =>
    attempt(async () => {
      const { duplicate, name } = problems[kind];
      if (duplicate.archived) await repository[kind].setArchived(duplicate.id, false);
      select(kind, duplicate.id, name);
      setProblems((others) => ({ ...others, [kind]: null }));
    });

  // A problem scrolls into view as it appears, so this waits for a keyboard that is closing.
  const addIfTyped = (kind, keyboardClosing) => typedName(kind).trim() === "" || keyboardClosing.then(() => add(kind));

  return { problems, failure, isWorking, add, addIfTyped, adoptDuplicate };
}
