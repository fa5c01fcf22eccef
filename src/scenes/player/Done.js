import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { LevelPicker } from "@/components/LevelPicker";
import { Screen } from "@/components/Screen";
import { Heading, Hint, Text } from "@/components/Text";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/intensity";
import { describeSession } from "@/entities/session";
import { useAttempt } from "@/hooks/useAttempt";
import { useVisitExit } from "@/hooks/useVisitExit";
import { Routes } from "@/routes";
import { useDatabase } from "@/stores/database";
import { logExercises } from "@/stores/drafts";
import { clearVisit, latestExercise, recordSession, useVisit } from "@/stores/visit";

const SCALE_ENDS = { [MIN_LEVEL]: "calm", [MAX_LEVEL]: "very angry" };

export function Done({ navigation }) {
  // Its own copy, because the visit is cleared while this screen is still sliding away.
  const [session, setSession] = useState(() => latestExercise().session);
  const status = useDatabase((state) => state.status);
  const [attempt, failure] = useAttempt();
  useVisitExit();

  function rate(feelingAfter) {
    const rated = { ...session, feelingAfter };
    setSession(rated);
    if (status !== "failed") attempt(() => recordSession(rated));
  }

  function logEpisode() {
    const beneath = navigation.getState().routes.at(-2);
    const openId = beneath.name === Routes.editor ? beneath.params.id : null;
    const id = logExercises(useVisit.getState().exercises, openId);
    clearVisit();
    if (id === openId) navigation.goBack();
    else navigation.replace(Routes.editor, { id });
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
      actions={actions}
      failure={failure}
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
        <Button label="Try another exercise" variant="text" isLarge onPress={() => navigation.replace(Routes.sos)} />
      </View>
    </Screen>
  );
}
