import { memo, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EpisodeRow } from "@/components/EpisodeRow";
import { LogButton } from "@/components/LogButton";
import { Screen } from "@/components/Screen";
import { COLUMN } from "@/components/ScrollBody";
import { SOS_CLEARANCE } from "@/components/SosButton";
import { Heading, Text } from "@/components/Text";
import { nameDay } from "@/entities/calendar";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/intensity";
import { dayOf } from "@/entities/moment";
import { formatTime } from "@/services/timeWords";
import { useToday } from "@/stores/device";
import { useTags } from "@/stores/tags";
import { Filters } from "./Filters";
import { useEpisodePages } from "./useEpisodePages";

const NO_FILTER = { triggerId: null, minIntensity: MIN_LEVEL, maxIntensity: MAX_LEVEL };

const Entry = memo(function Entry({ episode, isFirstOfDay }) {
  const today = useToday();
  return (
    <View className={`${COLUMN} gap-2 pt-2`}>
      {isFirstOfDay && (
        <Heading testID="day-heading" size="body" tone="muted" className="pt-3">
          {nameDay(dayOf(episode.moment), today)}
        </Heading>
      )}
      <EpisodeRow episode={episode} when={formatTime(episode.moment)} />
    </View>
  );
});

function describeFilter({ minIntensity, maxIntensity }, trigger) {
  const isNarrowed = minIntensity > MIN_LEVEL || maxIntensity < MAX_LEVEL;
  return [trigger?.name, isNarrowed && `Intensity ${minIntensity} to ${maxIntensity}`].filter(Boolean).join(", ");
}

function Empty({ isFiltered }) {
  return (
    <View className={`${COLUMN} pt-5`}>
      <Card>
        <Text tone="muted">
          {isFiltered
            ? "No episodes match these filters."
            : "Nothing here yet. Episodes that you log are listed by day."}
        </Text>
        {!isFiltered && <LogButton />}
      </Card>
    </View>
  );
}

export function History() {
  const triggers = useTags("triggers");
  const [chosen, setChosen] = useState(NO_FILTER);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const list = useRef(null);
  // A trigger that has since been deleted no longer filters.
  const trigger = triggers.find(({ id }) => id === chosen.triggerId);
  const filter = { ...chosen, triggerId: trigger?.id ?? null };
  const summary = describeFilter(filter, trigger);
  const { episodes, loadMore } = useEpisodePages(filter);

  function toggleFilters() {
    setAreFiltersOpen(!areFiltersOpen);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (areFiltersOpen || summary !== "") && (
    <View className={`${COLUMN} gap-2 pt-4`}>
      {areFiltersOpen && <Filters triggers={triggers} filter={filter} onChange={setChosen} />}
      {summary !== "" && (
        <Button label="Clear filters" shouldGuardNextTap variant="outline" onPress={() => setChosen(NO_FILTER)} />
      )}
    </View>
  );

  return (
    <Screen
      title="History"
      subtitle={summary || undefined}
      isScrolling={false}
      headerButton={
        <Button
          aria-label="Filter"
          aria-expanded={areFiltersOpen}
          icon="filter"
          variant="onBand"
          onPress={toggleFilters}
        />
      }
    >
      <FlatList
        ref={list}
        data={episodes}
        renderItem={({ item, index }) => (
          <Entry
            episode={item}
            isFirstOfDay={index === 0 || dayOf(item.moment) !== dayOf(episodes[index - 1].moment)}
          />
        )}
        ListHeaderComponent={header || null}
        ListEmptyComponent={episodes && <Empty isFiltered={summary !== ""} />}
        contentContainerStyle={{ paddingBottom: SOS_CLEARANCE }}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}
