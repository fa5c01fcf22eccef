import { useCallback, useState } from "react";
import { useQuery } from "@/hooks/useQuery";

const PAGE_SIZE = 30;
const TOPICS = ["episodes", "triggers"];

// The episodes that match a filter, as far down as the list has been scrolled.
export function useEpisodePages(filter) {
  const key = JSON.stringify(filter);
  const [reach, setReach] = useState({ key, limit: PAGE_SIZE });
  const limit = reach.key === key ? reach.limit : PAGE_SIZE;
  const episodes = useQuery(
    TOPICS,
    useCallback((repository) => repository.episodes.list({ ...JSON.parse(key), limit }), [key, limit]),
  );

  // The reach doubles, so reading from the top each time costs no more than twice the rows that are shown.
  const loadMore = () => episodes?.length === limit && setReach({ key, limit: limit * 2 });

  return { episodes, loadMore };
}
