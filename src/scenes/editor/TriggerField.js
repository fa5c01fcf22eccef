import { useState } from "react";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { TriggerChips } from "@/components/TriggerChips";
import { toggleId } from "@/entities/selection";
import { useTriggers } from "@/hooks/useTriggers";
import { CustomTrigger } from "./CustomTrigger";
import { useField, useFormValue } from "./useField";

export function TriggerField({ entry }) {
  const triggers = useTriggers() ?? [];
  const [selectedIds, setSelectedIds] = useField("triggerIds");
  // An archived trigger that the form opened with stays on offer, so unticking it can be undone.
  const [openedWithIds] = useState(selectedIds);
  const hasTypedName = useFormValue((form) => form.draft.triggerName !== "");
  const [wasRestoredWithName] = useState(hasTypedName);
  const [focusRequests, setFocusRequests] = useState(0);

  return (
    <Section title="Triggers" hint="Choose any that fit.">
      <TriggerChips
        triggers={triggers.filter((trigger) => !trigger.archived || openedWithIds.includes(trigger.id))}
        selectedIds={selectedIds}
        onToggle={(triggerId) => setSelectedIds((ids) => toggleId(ids, triggerId))}
      >
        <Button
          testID="add-trigger"
          label="+ Custom"
          variant="outline"
          onPress={() => setFocusRequests(focusRequests + 1)}
        />
      </TriggerChips>
      {(focusRequests > 0 || wasRestoredWithName) && <CustomTrigger entry={entry} focusRequests={focusRequests} />}
    </Section>
  );
}
