import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { repository } from "@/services/database/repository";
import { useDatabase } from "@/stores/database";

// Reads from the repository while the screen is focused, and again when one of the topics changes.
// `topics` and `load` must keep their identity between renders. `data` is undefined until it is read.
export function useQuery(topics, load) {
  const isReady = useDatabase((state) => state.status === "ready");
  const [result, setResult] = useState({});

  useFocusEffect(
    useCallback(() => {
      if (!isReady) return undefined;
      let isWanted = true;
      const refresh = () =>
        load().then(
          (data) => isWanted && setResult({ data }),
          (error) => isWanted && setResult({ error }),
        );
      refresh();
      const unsubscribe = repository.subscribe(topics, refresh);
      return () => {
        isWanted = false;
        unsubscribe();
      };
    }, [isReady, topics, load]),
  );

  // The screen's error boundary shows it, with a way to try again.
  if (result.error) throw result.error;
  return result.data;
}
