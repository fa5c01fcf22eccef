import { useState } from "react";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { TriggerRow } from "./TriggerRow";

const SHOWN_AT_FIRST = 20;

export function TriggerList({ triggers }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? triggers : triggers.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title="Triggers"
      hint="Add your own while logging. An archived trigger leaves the form and stays in History."
    >
      {shown.map((trigger) => (
        <TriggerRow key={trigger.id} trigger={trigger} />
      ))}
      {shown.length < triggers.length && (
        <Button
          label={`Show all ${triggers.length}`}
          variant="outline"
          shouldGuardNextTap
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
