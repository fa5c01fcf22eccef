import { useState } from "react";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { ChipRow } from "@/components/inputs/Chip";
import { TextField } from "@/components/inputs/TextField";
import { Revealed } from "@/components/screen/Revealed";
import { useAttempt } from "@/hooks/useAttempt";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { confirm } from "@/stores/dialog";

const UNSAVED = {
  title: "Leave without saving?",
  message: "The name you typed hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

// Adds a name or changes one, through `write(name)`. `field` and `button` are props for those two.
// For a name that was refused, `remedyFor(name)` may give another write to offer, as `{ label, write }`.
export function NameForm({ savedName = "", field, button, write, remedyFor, onClose }) {
  const [name, setName] = useState(savedName);
  const { attempt, failure, dismiss } = useAttempt();
  const finish = async (lastWrite) => (await attempt(lastWrite)) && onClose();
  const save = () => finish(() => write(name));
  const remedy = failure && remedyFor?.(name);
  useLeaveGuard(
    () => ![savedName, ""].includes(name.trim()),
    async (leave) => (await confirm(UNSAVED)) && leave(),
  );

  function type(text) {
    setName(text);
    dismiss();
  }

  return (
    <Revealed when={failure ?? true} className="gap-2 py-3">
      <TextField
        autoFocus
        value={name}
        hasProblem={Boolean(failure)}
        onChangeText={type}
        onSubmitEditing={save}
        {...field}
      />
      <Problem message={failure} />
      {remedy && (
        <Button label={remedy.label} variant="outline" shouldGuardNextTap onPress={() => finish(remedy.write)} />
      )}
      <ChipRow>
        <Button className="grow" shouldGuardNextTap onPress={save} {...button} />
        <Button className="grow" label="Cancel" shouldGuardNextTap variant="outline" onPress={onClose} />
      </ChipRow>
    </Revealed>
  );
}
