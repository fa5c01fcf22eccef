import { Button } from "@/components/Button";
import { Problem } from "@/components/Problem";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useDatabase } from "@/stores/database";
import { retryOpening, UNAVAILABLE_ADVICE } from "./retryOpening";

const EXPLANATIONS = {
  damaged: "The file that holds your logs could not be read. It may be damaged.",
  newer: "Your logs were saved by a newer version of this app. Update the app to open them.",
  migration: "Your logs could not be prepared for this version of the app. Check that the phone has free space.",
  unavailable: `The file that holds your logs could not be opened. ${UNAVAILABLE_ADVICE}`,
};

export function DatabaseFailure({ reason }) {
  const isRetrying = useDatabase((state) => state.status === "opening");
  return (
    <Screen
      title="Your logs did not open"
      actions={<Button label="Retry" isLarge disabled={isRetrying} onPress={retryOpening} />}
    >
      <Problem message={isRetrying ? null : EXPLANATIONS[reason]} />
      <Text>Nothing has been changed or deleted. SOS and all the exercises still work.</Text>
    </Screen>
  );
}
