import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { LiveText } from "@/components/base/LiveText";
import { TapGuard } from "@/components/base/TapGuard";
import { TextField } from "@/components/inputs/TextField";
import { COLUMN } from "@/components/screen/column";
import { countOf } from "@/entities/text/text";
import { describeDays, NO_FILTER } from "./filter";

// Each word of a search is a pass over all the notes.
const LONGEST_SEARCH = 200;

export function DatesChip({ filter: { from, to, ...others }, onChange }) {
  return (
    <TapGuard stops="lateTaps" className="items-start">
      <Button
        testID="remove-dates"
        label="Only these dates"
        aria-label={`Remove the filter: only these dates, ${describeDays(from, to)}`}
        icon="cross"
        variant="outline"
        isSmall
        shouldGuardNextTap
        onPress={() => onChange(others)}
      />
    </TapGuard>
  );
}

// The field, and under it the `count` of what was found, with a way to clear everything.
export const SearchBar = ({ filter, count, isFiltered, hasCount, onChange }) => (
  <View className={`${COLUMN} pb-1 pt-5`}>
    <TextField
      testID="search"
      label="Search episodes"
      placeholder="Search episodes"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={LONGEST_SEARCH}
      value={filter.search}
      onChangeText={(search) => onChange({ ...filter, search })}
    />
    {hasCount && (
      <TapGuard stops="lateTaps" className="-mb-1 flex-row items-center justify-between gap-2">
        <LiveText testID="match-count" size="pinned" tone="muted" className="shrink">
          {count === null ? "" : countOf(count, "episode")}
        </LiveText>
        <Button
          label="Clear"
          aria-label="Clear filters"
          variant="text"
          isSmall
          className="-mr-3"
          disabled={!isFiltered}
          shouldGuardNextTap
          onPress={() => onChange(NO_FILTER)}
        />
      </TapGuard>
    )}
  </View>
);
