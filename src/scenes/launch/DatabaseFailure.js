import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { Problem } from "@/components/base/Problem";
import { TaskButton } from "@/components/base/TaskButton";
import { Text } from "@/components/base/Text";
import { Screen } from "@/components/screen/Screen";
import { useIsAnyTaskRunning } from "@/hooks/useFileTask";
import { useDatabase } from "@/stores/database";
import { repair, replaceWithBackup, startAgain } from "@/stores/recovery";
import { retry } from "./retry";

const CASES = {
  damaged: { message: "The file that holds your episodes is damaged.", canRepair: true, canStartAgain: true },
  migration: { message: "The update couldn't open your episodes.", canRepair: true, canStartAgain: true },
  newer: {
    message: "Your episodes were saved by a newer version of Sage. Update the app to open them.",
    canStartAgain: true,
  },
  unreadable: { message: "Couldn't open your episodes. Please try again.", canStartAgain: true },
  full: { message: "There's no free space left on this device. Make some room, then try again." },
  inUse: { message: "Sage is open in another tab. Close that tab, then try again." },
  unfinished: {
    message: "Couldn't finish the last step. Check that this device has free space, then try again.",
    reassurance: "The episodes that you recovered are safe.",
  },
};

export function DatabaseFailure({ reason }) {
  const { message, reassurance = "Nothing has been changed or deleted.", canRepair, canStartAgain } = CASES[reason];
  const isOpening = useDatabase((state) => state.status === "opening");
  const button = { isLarge: true, disabled: useIsAnyTaskRunning() || isOpening };

  return (
    <Screen
      title="Your episodes didn't open"
      footer={
        <Button
          label="Retry"
          variant={canRepair ? "outline" : "filled"}
          shouldGuardNextTap
          onPress={() => retry()}
          {...button}
        />
      }
    >
      <Section>
        <Problem message={isOpening ? null : message} />
        <Text>{`${reassurance} SOS and all the exercises still work.`}</Text>
      </Section>
      {canRepair && (
        <Section title="Get your episodes back" hint="We'll ask before anything is removed.">
          <TaskButton testID="repair" label="Repair" variant="filled" job={repair} {...button} />
        </Section>
      )}
      {canStartAgain && (
        <Section title="If nothing else works" hint="Restore a backup, or start fresh.">
          <TaskButton testID="restore-copy" label="Restore a backup" job={replaceWithBackup} {...button} />
          <TaskButton testID="start-again" label="Start fresh" variant="caution" job={startAgain} {...button} />
        </Section>
      )}
    </Screen>
  );
}
