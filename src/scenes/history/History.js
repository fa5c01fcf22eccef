import { useScrollToTop } from "@react-navigation/native";
import { memo, useEffect, useRef, useState } from "react";
import { FlatList, Platform, View } from "react-native";
import { Button } from "@/components/base/Button";
import { EmptyCard } from "@/components/base/EmptyCard";
import { Heading } from "@/components/base/Text";
import { EpisodeRow } from "@/components/records/EpisodeRow";
import { LogButton } from "@/components/records/LogButton";
import { COLUMN } from "@/components/screen/column";
import { MoreBelow, useMoreBelow } from "@/components/screen/MoreBelow";
import { Screen } from "@/components/screen/Screen";
import { SOS_CLEARANCE } from "@/components/screen/SosButton";
import { nameDay } from "@/entities/time/calendar";
import { dayOf } from "@/entities/time/moment";
import { useTimeWords } from "@/stores/device";
import { useTags } from "@/stores/tags";
import { describeFilter, NO_FILTER } from "./filter";
import { Filters } from "./Filters";
import { DatesChip, SearchBar } from "./SearchBar";
import { useEpisodePages } from "./useEpisodePages";

const Entry = memo(function Entry({ episode, isFirstOfDay }) {
  const { today, formatTime } = useTimeWords();
  return (
    <View className={`${COLUMN} gap-3 pt-3`}>
      {isFirstOfDay && (
        <Heading testID="day-heading" size="body" tone="muted" className="pt-2">
          {nameDay(dayOf(episode.moment), today)}
        </Heading>
      )}
      <EpisodeRow episode={episode} when={formatTime(episode.moment)} />
    </View>
  );
});

// The button comes first, as on Home. Under the card, SOS would cover it on a short phone.
const Empty = ({ isFiltered }) => (
  <View className={`${COLUMN} gap-3 pt-2`}>
    {isFiltered ? (
      <EmptyCard message="No episodes match. Try fewer words or filters." />
    ) : (
      <>
        <LogButton />
        <EmptyCard plant="eucalyptus" message="Nothing here yet. Your episodes will appear here." />
      </>
    )}
  </View>
);

const scrollToTop = (list) => list.current?.scrollToOffset({ offset: 0, animated: false });

// Insights opens it with `params.filter`.
export function History({ navigation, route }) {
  const triggers = useTags("triggers");
  const [chosen, setChosen] = useState(NO_FILTER);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const list = useRef(null);
  const { handlers, hasMore } = useMoreBelow();
  const given = route.params?.filter;
  const [taken, setTaken] = useState(null);
  if (given && given !== taken) {
    setTaken(given);
    setChosen({ ...NO_FILTER, ...given });
    setAreFiltersOpen(false);
  }
  // The filter is taken out of the route once it is applied. Otherwise it would be applied again after Erase.
  useEffect(() => {
    if (!given) return;
    navigation.setParams({ filter: undefined });
    scrollToTop(list);
  }, [given, navigation]);
  useScrollToTop(list);

  // A trigger that has since been deleted no longer filters.
  const filter = {
    ...chosen,
    triggerIds: chosen.triggerIds.filter((id) => triggers.some((trigger) => trigger.id === id)),
  };
  const summary = describeFilter(filter, triggers);
  const isFiltered = summary !== "" || filter.search.trim() !== "";
  const { episodes, count, loadMore } = useEpisodePages(filter, isFiltered);

  // The filters fold away, so that the newest result is in view.
  function show(next) {
    setChosen(next);
    setAreFiltersOpen(false);
    scrollToTop(list);
  }

  function toggleFilters() {
    setAreFiltersOpen(!areFiltersOpen);
    scrollToTop(list);
  }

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
      {/* With the filters open the count's line is there already, or the first tick would move them. */}
      <SearchBar
        filter={chosen}
        count={count}
        isFiltered={isFiltered}
        hasCount={isFiltered || areFiltersOpen}
        onChange={show}
      />
      <View className="flex-1">
        <FlatList
          {...handlers}
          ref={list}
          data={episodes}
          renderItem={({ item, index }) => (
            <Entry
              episode={item}
              isFirstOfDay={index === 0 || dayOf(item.moment) !== dayOf(episodes[index - 1].moment)}
            />
          )}
          ListHeaderComponent={
            filter.from || areFiltersOpen ? (
              <View className={`${COLUMN} gap-2 pt-2`}>
                {filter.from && <DatesChip filter={chosen} onChange={setChosen} />}
                {areFiltersOpen && <Filters triggers={triggers} filter={filter} onChange={setChosen} />}
              </View>
            ) : null
          }
          ListEmptyComponent={episodes && <Empty isFiltered={isFiltered} />}
          contentContainerStyle={{ paddingBottom: SOS_CLEARANCE }}
          keyboardShouldPersistTaps="handled"
          // A browser takes every scroll for a drag, so a search's jump to the top would close the keyboard.
          keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
          windowSize={7}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
        />
        <MoreBelow hasMore={hasMore} />
      </View>
    </Screen>
  );
}
