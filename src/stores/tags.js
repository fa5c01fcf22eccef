import { create } from "zustand";
import { KINDS } from "@/entities/episode/tag";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";

const RETRY_DELAY_MS = 2000;

// All the tags, by kind. They are few and on many screens, so a form never waits for a read, or fails with one.
export const useAllTags = create(() => Object.fromEntries(KINDS.map((kind) => [kind, []])));

export const useTags = (kind) => useAllTags((tags) => tags[kind]);

let retry;

export async function loadTags() {
  clearTimeout(retry);
  useAllTags.setState(await repository.listTags());
}

function reloadTags() {
  loadTags().catch((error) => {
    logFault(error);
    retry = setTimeout(reloadTags, RETRY_DELAY_MS);
  });
}

repository.subscribe(KINDS, reloadTags);
