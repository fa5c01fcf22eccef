import { memo, useState } from "react";
import { Button } from "@/components/base/Button";
import { Hint } from "@/components/base/Text";
import { matchesSearch, TAG_KINDS } from "@/entities/episode/tag";
import { useEverChosen } from "@/hooks/useEverChosen";
import { Chip, ChipRow } from "./Chip";
import { TextField } from "./TextField";

const SHOWN_AT_FIRST = 12;

// Shows the first dozen tags of a kind, with the rest behind a search. One that is chosen always shows.
// `children(shown, search)` draws them.
export function FewTags({ kind, tags, selectedIds, children }) {
  const [search, setSearch] = useState(null);
  // A chip that is unticked stays where it is, or the next one would slide under the thumb.
  const keptIds = useEverChosen(selectedIds);

  const isExpanded = search !== null;
  const isWanted = (tag, index) => (isExpanded ? search === "" || matchesSearch(tag, search) : index < SHOWN_AT_FIRST);
  const shown = tags.filter((tag, index) => isWanted(tag, index) || keptIds.includes(tag.id));
  const { noun } = TAG_KINDS[kind];

  return (
    <>
      {isExpanded && (
        <TextField label={`Search ${noun}s`} placeholder={`Search ${noun}s`} value={search} onChangeText={setSearch} />
      )}
      {isExpanded && !tags.some(isWanted) && <Hint>{`None of your ${noun}s match.`}</Hint>}
      {children(shown, search ?? "")}
      {(isExpanded || shown.length < tags.length) && (
        <Button
          label={isExpanded ? "Show fewer" : `Search all ${tags.length}`}
          variant="outline"
          shouldGuardNextTap
          aria-expanded={isExpanded}
          onPress={() => setSearch(isExpanded ? null : "")}
        />
      )}
    </>
  );
}

const TagChip = memo(function TagChip({ tag: { id, name, archived }, isChecked, onToggle }) {
  return (
    <Chip
      label={archived ? `${name} (archived)` : name}
      aria-label={name}
      isChecked={isChecked}
      onPress={() => onToggle(id)}
    />
  );
});

// `onToggle` should keep its identity, so that a tap draws one chip again and not all of them.
// `lastChip(search)` draws what follows the tags.
export const TagChips = ({ onToggle, lastChip, ...props }) => (
  <FewTags {...props}>
    {(shown, search) => (
      <ChipRow role="group" aria-label={TAG_KINDS[props.kind].title}>
        {shown.map((tag) => (
          <TagChip key={tag.id} tag={tag} isChecked={props.selectedIds.includes(tag.id)} onToggle={onToggle} />
        ))}
        {lastChip?.(search)}
      </ChipRow>
    )}
  </FewTags>
);
