import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { EmptyCard } from "@/components/base/EmptyCard";
import { LinkRow, RowCard } from "@/components/base/Rows";
import { ArticleRow } from "@/components/records/ArticleRow";
import { EpisodeRow } from "@/components/records/EpisodeRow";
import { LogButton } from "@/components/records/LogButton";
import { Screen } from "@/components/screen/Screen";
import { randomTip } from "@/entities/article";
import { useQuery } from "@/hooks/useQuery";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useHour, useTimeWords } from "@/stores/device";
import { DraftRows } from "./DraftRows";
import { OFFERED_FOR_MS, UnloggedExercise } from "./UnloggedExercise";

const DRAFTS_SHOWN = 2;
const TOPICS = ["episodes", "triggers", "drafts", "sessions"];

const loadHome = async () => ({
  episodes: await repository.episodes.list({ limit: 3 }),
  drafts: await repository.drafts.list(),
  unlogged: await repository.sessions.unlogged(Date.now() - OFFERED_FOR_MS),
});

function greetingAt(hour) {
  if (hour < 5) return "Hello";
  if (hour >= 18) return "Good evening";
  return hour < 12 ? "Good morning" : "Good afternoon";
}

function HomeContent({ episodes, drafts, unlogged }) {
  const navigation = useNavigation();
  const { nameMoment } = useTimeWords();
  const [tip] = useState(randomTip);
  return (
    <>
      <Section>
        <LogButton />
        <UnloggedExercise unlogged={unlogged} />
        <DraftRows drafts={drafts} limit={DRAFTS_SHOWN} />
        {drafts.length > DRAFTS_SHOWN && (
          <Button
            testID="all-drafts"
            label={`See all ${drafts.length} drafts`}
            variant="text"
            onPress={() => navigation.navigate(Routes.drafts)}
          />
        )}
      </Section>
      <Section title="Recent episodes">
        {episodes.map((episode) => (
          <EpisodeRow key={episode.id} episode={episode} when={nameMoment(episode.moment)} />
        ))}
        {episodes.length === 0 && (
          <EmptyCard plant="seedling" message="No episodes yet. Log one whenever you're ready." />
        )}
      </Section>
      <RowCard>
        <LinkRow testID="open-plan" label="My plan" onPress={() => navigation.navigate(Routes.plan)} />
      </RowCard>
      <Section title="A quick tip">
        <ArticleRow testID="quick-tip" article={tip} />
      </Section>
    </>
  );
}

export function Home({ navigation }) {
  const data = useQuery(TOPICS, loadHome);
  const greeting = greetingAt(useHour());
  const settingsButton = (
    <Button
      testID="open-settings"
      aria-label="Settings"
      icon="settings"
      variant="onBand"
      onPress={() => navigation.navigate(Routes.settings)}
    />
  );

  return (
    <Screen title={greeting} headerButton={data && settingsButton}>
      {data && <HomeContent {...data} />}
    </Screen>
  );
}
