import { create } from "zustand";
import { KINDS } from "@/entities/tag";
import { logFault } from "@/services/logFault";

const RETRY_DELAY_MS = 2000;

// All the tags, by kind. They are few and on many screens, so a form never waits for a read, or fails with one.
export const useAllTags = create(() => Object.fromEntries(KINDS.map((kind) => [kind, []])));

export const useTags = (kind) => useAllTags((tags) => tags[kind]);

let retry;

// Reads them, and again after each change.
export async function followTags(repository) {
  const read = async () => useAllTags.setState(await repository.listTags());
  function refresh() {
    clearTimeout(retry);
    read().catch((error) => {
      logFault(error);
      retry = setTimeout(refresh, RETRY_DELAY_MS);
    });
  }
  clearTimeout(retry);
  await read();
  repository.subscribe(KINDS, refresh);
}
