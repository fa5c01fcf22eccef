import { View } from "react-native";
import { Button } from "@/components/Button";
import { LevelPicker } from "@/components/LevelPicker";
import { Screen } from "@/components/Screen";
import { Heading, Hint, Text } from "@/components/Text";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/intensity";
import { describeSession } from "@/entities/session";
import { useAttempt } from "@/hooks/useAttempt";
import { useLastPresent } from "@/hooks/useLastPresent";
import { Routes } from "@/routes";
import { useDatabase } from "@/stores/database";
import { clearVisit, latestExercise, recordSession, useVisit } from "@/stores/visit";
import { useVisitExit } from "./useVisitExit";

const SCALE_ENDS = { [MIN_LEVEL]: "calm", [MAX_LEVEL]: "very angry" };

export function Done({ navigation }) {
  const { session } = useLastPresent(useVisit(latestExercise));
  const status = useDatabase((state) => state.status);
  const { attempt, failure } = useAttempt();
  useVisitExit();

  const rate = (feelingAfter) => attempt(() => recordSession({ feelingAfter }));

  function logEpisode() {
    const { exercises } = useVisit.getState();
    const beneath = navigation.getState().routes.at(-2);
    const isNewLogBeneath = beneath.name === Routes.editor && !beneath.params?.isEdit;
    clearVisit();
    if (isNewLogBeneath) navigation.popTo(Routes.editor, { exercises }, { merge: true });
    else navigation.replace(Routes.editor, { exercises });
  }

  const actions = (
    <>
      {status === "ready" && <Button label="Log this episode" isLarge onPress={logEpisode} />}
      <Button label="Close" variant="outline" isLarge onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen
      testID="done"
      title="Done"
      subtitle={describeSession(session)}
      hasSos={false}
      footer={actions}
      failure={status === "failed" ? null : failure}
    >
      <View className="grow justify-end gap-1">
        <View>
          <Heading size="title">How do you feel?</Heading>
          <View className="min-h-14 flex-row items-center justify-between">
            <Text tone="muted" className="shrink">
              You can leave this blank.
            </Text>
            {session.feelingAfter !== null && (
              <Button label="Clear" variant="text" isLarge onPress={() => rate(null)} />
            )}
          </View>
        </View>
        <Hint isStrong>{`${MIN_LEVEL} is ${SCALE_ENDS[MIN_LEVEL]}`}</Hint>
        <LevelPicker
          label="How do you feel?"
          testIDPrefix="feeling"
          value={session.feelingAfter}
          onChange={rate}
          nameLevel={(level) => SCALE_ENDS[level]}
        />
        <Hint isStrong className="text-right">{`${MAX_LEVEL} is ${SCALE_ENDS[MAX_LEVEL]}`}</Hint>
        <Button label="Try another exercise" variant="text" isLarge onPress={() => navigation.navigate(Routes.sos)} />
      </View>
    </Screen>
  );
}
