import { useState } from "react";
import { matchesSearch } from "@/entities/trigger";
import { Button } from "./Button";
import { CheckChip, ChipRow } from "./Chip";
import { Hint } from "./Text";
import { TextField } from "./TextField";

const SHOWN_AT_FIRST = 12;

// Shows the first dozen and every one that was selected. The rest are behind a search.
export function TriggerChips({ triggers, selectedIds, onToggle, children }) {
  const [search, setSearch] = useState(null);
  // A chip that is unticked stays where it is, or the next one would slide under the thumb.
  const [touchedIds, setTouchedIds] = useState([]);
  const isExpanded = search !== null;

  const shown = triggers.filter((trigger, index) =>
    isExpanded
      ? matchesSearch(trigger, search)
      : index < SHOWN_AT_FIRST || selectedIds.includes(trigger.id) || touchedIds.includes(trigger.id),
  );

  function toggle(id) {
    setTouchedIds([...touchedIds, id]);
    onToggle(id);
  }

  return (
    <>
      {(isExpanded || shown.length < triggers.length) && (
        <Button
          label={isExpanded ? "Show fewer" : `Search all ${triggers.length}`}
          variant="outline"
          shouldGuardNextTap
          aria-expanded={isExpanded}
          onPress={() => setSearch(isExpanded ? null : "")}
        />
      )}
      {isExpanded && (
        <TextField label="Find a trigger" placeholder="Find a trigger" value={search} onChangeText={setSearch} />
      )}
      {isExpanded && shown.length === 0 && <Hint>No trigger has that in its name.</Hint>}
      <ChipRow role="group" aria-label="Triggers">
        {shown.map(({ id, name, archived }) => (
          <CheckChip
            key={id}
            label={name}
            aria-label={name}
            caption={archived ? "archived" : undefined}
            isChecked={selectedIds.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        {children}
      </ChipRow>
    </>
  );
}
