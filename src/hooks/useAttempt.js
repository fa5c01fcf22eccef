import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { createStore } from "zustand";
import { explainFailure } from "@/entities/errors/fault";
import { logFault } from "@/services/logFault";

const AT_REST = { isWorking: false, failure: null };

const attempts = createStore(() => ({ count: 0 }));

// Runs a write. `attempt(write)` resolves to whether it succeeded, and `failure` is the message to show if it did not.
export function useAttempt() {
  const navigation = useNavigation();
  const [state, setState] = useState(AT_REST);
  const dismiss = useCallback(() => setState((last) => (last.failure ? AT_REST : last)), []);

  // Once the user has left this screen, or tried something else, the message may no longer be true.
  useEffect(() => navigation.addListener("blur", dismiss), [navigation, dismiss]);
  useEffect(() => attempts.subscribe(dismiss), [dismiss]);

  async function attempt(write) {
    attempts.setState(({ count }) => ({ count: count + 1 }));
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
