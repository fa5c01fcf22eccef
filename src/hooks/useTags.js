import { useCallback, useMemo } from "react";
import { KINDS } from "@/entities/tag";
import { useQuery } from "./useQuery";

// `kind` is "triggers", "strategies" or "signs".
export function useTags(kind) {
  const topics = useMemo(() => [kind], [kind]);
  return useQuery(
    topics,
    useCallback((repository) => repository[kind].list(), [kind]),
  );
}

const listAll = async (repository) => {
  const lists = await Promise.all(KINDS.map((kind) => repository[kind].list()));
  return Object.fromEntries(KINDS.map((kind, index) => [kind, lists[index]]));
};

// By kind.
export const useAllTags = () => useQuery(KINDS, listAll);
