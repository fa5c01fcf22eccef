import { useCallback, useState } from "react";
import { KINDS } from "@/entities/episode/tag";
import { useQuery } from "@/hooks/useQuery";
import { repository } from "@/services/database/repository";

const PAGE_SIZE = 30;
const TOPICS = ["episodes", ...KINDS];

// The episodes that match a filter, as far down as the list has been scrolled, and their `count` if it is wanted.
export function useEpisodePages(filter, shouldCount) {
  const key = JSON.stringify(filter);
  const [reach, setReach] = useState({ key, limit: PAGE_SIZE });
  const limit = reach.key === key ? reach.limit : PAGE_SIZE;
  const episodes = useQuery(
    TOPICS,
    useCallback(() => repository.episodes.list({ ...JSON.parse(key), limit }), [key, limit]),
  );
  // A query of its own, so that the first page does not wait for it.
  const counted = useQuery(
    TOPICS,
    useCallback(
      async () => shouldCount && { key, count: await repository.episodes.count(JSON.parse(key)) },
      [key, shouldCount],
    ),
  );

  // The reach doubles, so reading from the top each time costs no more than twice the rows that are shown.
  const loadMore = () => episodes?.length === limit && setReach({ key, limit: limit * 2 });

  return { episodes, count: counted?.key === key ? counted.count : null, loadMore };
}
