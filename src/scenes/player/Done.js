import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { PlantInSpareRoom } from "@/components/base/Plant";
import { Problem } from "@/components/base/Problem";
import { TapGuard } from "@/components/base/TapGuard";
import { Heading, Hint, Text } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { LevelBars } from "@/components/inputs/LevelBars";
import { PageStatusBar } from "@/components/screen/PageStatusBar";
import { ScrollBody } from "@/components/screen/ScrollBody";
import { HIGH_LEVEL } from "@/entities/episode/intensity";
import { findTechnique } from "@/entities/exercise/technique";
import { useAttempt } from "@/hooks/useAttempt";
import { useLastPresent } from "@/hooks/useLastPresent";
import { useOpenLog } from "@/hooks/useOpenLog";
import { useStartExercise } from "@/hooks/useStartExercise";
import { Routes } from "@/routes";
import { currentBreak, visitOfBreak } from "@/stores/break";
import { useDatabase } from "@/stores/database";
import { clearVisit, latestExercise, recordSession, useVisit } from "@/stores/visit";
import { StillAngry } from "./StillAngry";
import { useVisitExit } from "./useVisitExit";

// Two to a row. Close keeps its half while the database is opening, so that "Log this episode" does not move it.
const BUTTON_CELL = { flexGrow: 1, flexBasis: "45%", maxWidth: "50%" };

export function Done({ navigation }) {
  const { session } = useLastPresent(useVisit(latestExercise));
  const status = useDatabase((state) => state.status);
  const { attempt, failure } = useAttempt();
  const start = useStartExercise();
  const openLog = useOpenLog();
  const insets = useSafeAreaInsets();
  useVisitExit();

  // During a break this is the break's log, so that one quarrel is one episode. The break itself goes on.
  async function logEpisode() {
    const taken = currentBreak();
    const visit = taken ? await visitOfBreak(taken) : useVisit.getState();
    if (!navigation.isFocused()) return;
    clearVisit();
    openLog(visit);
  }

  const rate = (feelingAfter) => attempt(() => recordSession({ feelingAfter }));

  const button = { variant: "outline", isLarge: true, isPinned: true, style: BUTTON_CELL };

  return (
    <TapGuard
      testID="done"
      stops="lateTaps"
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <PageStatusBar />
      <ScrollBody className="gap-3 pt-2" paddingBottom={12} isMoreSpelledOut>
        <View className="grow items-center justify-center">
          <PlantInSpareRoom name="sage" />
          <Heading level={1} size="cue">
            Done
          </Heading>
          <Text size="pinned" tone="muted" className="text-center">
            {findTechnique(session.techniqueId).name}
          </Text>
        </View>
        <Problem message={status === "failed" ? null : failure} />
        <View className="gap-1">
          <LevelBars question="How do you feel?" testIDPrefix="feeling" value={session.feelingAfter} onChange={rate} />
          <View className="flex-row justify-between gap-3">
            <Hint size="caption">Calm</Hint>
            <Hint size="caption">Very angry</Hint>
          </View>
        </View>
        <ChipRow>
          <Button testID="again" label="Again" onPress={() => start(session.techniqueId)} {...button} />
          <Button label="Try another" onPress={() => navigation.navigate(Routes.sos)} {...button} />
          <Button label="Close" onPress={() => navigation.goBack()} {...button} />
          {status === "ready" && <Button label="Log this episode" onPress={logEpisode} {...button} variant="filled" />}
        </ChipRow>
        <StillAngry isShown={session.feelingAfter >= HIGH_LEVEL} />
      </ScrollBody>
    </TapGuard>
  );
}
