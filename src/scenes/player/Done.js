import { useRef } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { PlantInSpareRoom } from "@/components/base/Plant";
import { Problem } from "@/components/base/Problem";
import { Heading, Text } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { PageStatusBar } from "@/components/screen/PageStatusBar";
import { ScrollBody } from "@/components/screen/ScrollBody";
import { describeSession } from "@/entities/exercise/session";
import { useAttempt } from "@/hooks/useAttempt";
import { useLastPresent } from "@/hooks/useLastPresent";
import { useStartExercise } from "@/hooks/useStartExercise";
import { Routes } from "@/routes";
import { useDatabase } from "@/stores/database";
import { clearVisit, latestExercise, recordSession, useVisit } from "@/stores/visit";
import { Feeling } from "./Feeling";
import { useVisitExit } from "./useVisitExit";

export function Done({ navigation }) {
  const { session } = useLastPresent(useVisit(latestExercise));
  const status = useDatabase((state) => state.status);
  const { attempt, failure } = useAttempt();
  const start = useStartExercise();
  const body = useRef(null);
  useVisitExit();

  function logEpisode() {
    const { exercises } = useVisit.getState();
    const beneath = navigation.getState().routes.at(-2);
    const isNewLogBeneath = beneath.name === Routes.editor && !beneath.params?.isEdit;
    clearVisit();
    if (isNewLogBeneath) navigation.popTo(Routes.editor, { exercises }, { merge: true });
    else navigation.replace(Routes.editor, { exercises });
  }

  const footer = (
    <>
      <Problem message={status === "failed" ? null : failure} />
      {status === "ready" && <Button label="Log this episode" isLarge onPress={logEpisode} />}
      {/* The player's End was in this row's corner, so a second tap on it must find nothing here. */}
      <View className="h-18 items-center justify-end">
        <Button
          label="Close"
          variant="outline"
          isLarge
          style={{ minWidth: "32%" }}
          onPress={() => navigation.goBack()}
        />
      </View>
    </>
  );

  return (
    <View testID="done" className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <PageStatusBar />
      <ScrollBody ref={body} className="gap-1 pt-3" paddingBottom={0} footer={footer}>
        <View className="grow items-center justify-center">
          <PlantInSpareRoom name="sage" />
          <Heading level={1} size="cue">
            Done
          </Heading>
          <Text tone="muted" className="text-center">
            {describeSession(session)}
          </Text>
        </View>
        <Feeling
          onAdvice={(view) => body.current.reveal(view)}
          level={session.feelingAfter}
          onChange={(feelingAfter) => attempt(() => recordSession({ feelingAfter }))}
        />
        <ChipRow>
          <Button
            testID="again"
            label="Again"
            variant="outline"
            isLarge
            className="grow"
            onPress={() => start(session.techniqueId)}
          />
          <Button
            label="Try another exercise"
            variant="outline"
            isLarge
            className="grow"
            onPress={() => navigation.navigate(Routes.sos)}
          />
        </ChipRow>
      </ScrollBody>
    </View>
  );
}
