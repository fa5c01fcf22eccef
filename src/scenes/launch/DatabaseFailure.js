import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { Problem } from "@/components/base/Problem";
import { TaskButton } from "@/components/base/TaskButton";
import { Text } from "@/components/base/Text";
import { Screen } from "@/components/screen/Screen";
import { useAttempt } from "@/hooks/useAttempt";
import { useDatabase } from "@/stores/database";
import { replaceWithCopy } from "@/stores/restore";
import { confirmStartAgain, repair } from "./recovery";
import { retry } from "./retry";

const CASES = {
  damaged: { message: "The file that holds your logs is damaged.", canRepair: true, canStartAgain: true },
  migration: {
    message: "Your logs could not be prepared for this version of the app.",
    canRepair: true,
    canStartAgain: true,
  },
  newer: {
    message: "Your logs were saved by a newer version of this app. Update the app to open them.",
    canStartAgain: true,
  },
  unreadable: {
    message: "The file that holds your logs could not be read just now. This often passes, so try again.",
    canStartAgain: true,
  },
  full: { message: "There is no free space left on this device. Free a little, then try again." },
  inUse: { message: "The app is open in another tab. Close that tab, then try again." },
};

export function DatabaseFailure({ reason }) {
  const { message, canRepair, canStartAgain } = CASES[reason];
  const isOpening = useDatabase((state) => state.status === "opening");
  const repairing = useAttempt();
  const erasing = useAttempt();
  const button = (props) => <Button isLarge shouldGuardNextTap disabled={isOpening} {...props} />;

  return (
    <Screen
      title="Your logs did not open"
      footer={button({ label: "Retry", variant: canRepair ? "outline" : "filled", onPress: retry })}
    >
      <Section>
        <Problem message={isOpening ? null : message} />
        <Text>This has not changed or deleted anything. SOS and all the exercises still work.</Text>
      </Section>
      {canRepair && (
        <Section title="Get your logs back" hint="Repair works on a copy, and asks first if anything would be lost.">
          <Problem message={repairing.failure} />
          {button({
            testID: "repair",
            label: "Repair",
            busyLabel: "Repairing…",
            isBusy: repairing.isWorking,
            onPress: () => repairing.attempt(repair),
          })}
        </Section>
      )}
      {canStartAgain && (
        <Section
          title="If nothing else works"
          hint="Erase the file, and begin with a copy that you saved, or with no logs."
        >
          <TaskButton
            testID="restore-copy"
            label="Restore from a copy"
            isLarge
            disabled={isOpening}
            job={replaceWithCopy}
          />
          <Problem message={erasing.failure} />
          {button({
            testID: "start-again",
            label: "Start again",
            variant: "caution",
            onPress: () => erasing.attempt(confirmStartAgain),
          })}
        </Section>
      )}
    </Screen>
  );
}
