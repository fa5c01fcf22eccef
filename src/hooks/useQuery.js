import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDatabase } from "@/stores/database";

// Reads from the repository while the screen is focused, and again when one of the topics changes.
// `topics` and `load` must keep their identity between renders. `data` is undefined until it is read.
export function useQuery(topics, load) {
  const repository = useDatabase((state) => state.status === "ready" && state.repository);
  const [result, setResult] = useState({});

  useFocusEffect(
    useCallback(() => {
      if (!repository) return undefined;
      let isWanted = true;
      const refresh = () =>
        load(repository).then(
          (data) => isWanted && setResult({ data }),
          (error) => isWanted && setResult({ error }),
        );
      refresh();
      const unsubscribe = repository.subscribe(topics, refresh);
      return () => {
        isWanted = false;
        unsubscribe();
      };
    }, [repository, topics, load]),
  );

  // The screen's error boundary shows it, with a way to try again.
  if (result.error) throw result.error;
  return result.data;
}
