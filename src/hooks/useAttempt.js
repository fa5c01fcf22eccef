import { useState } from "react";
import { explainFailure } from "@/entities/refusal";
import { useDatabase } from "@/stores/database";

// Runs a write, and holds the message to show if it failed.
export function useAttempt() {
  const [failure, setFailure] = useState(null);

  async function attempt(write) {
    setFailure(null);
    try {
      await write(useDatabase.getState().repository);
      return true;
    } catch (error) {
      setFailure(explainFailure(error));
      return false;
    }
  }

  return [attempt, failure];
}
