import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { explainFailure } from "@/entities/errors/fault";
import { logFault } from "@/services/logFault";

const AT_REST = { isWorking: false, failure: null };

// Runs a write. `attempt(write)` resolves to whether it succeeded, and `failure` is the message to show if it did not.
export function useAttempt() {
  const navigation = useNavigation();
  const [state, setState] = useState(AT_REST);
  const dismiss = useCallback(() => setState((last) => (last.failure ? AT_REST : last)), []);

  // By the time that the user comes back to this screen, the message may no longer be true.
  useEffect(() => navigation.addListener("blur", dismiss), [navigation, dismiss]);

  async function attempt(write) {
    setState({ isWorking: true, failure: null });
    try {
      await write();
      setState(AT_REST);
      return true;
    } catch (error) {
      logFault(error);
      setState({ isWorking: false, failure: explainFailure(error) });
      return false;
    }
  }

  return { attempt, dismiss, ...state };
}
