import { useCallback, useRef, useState } from "react";
import { useQuery } from "@/hooks/useQuery";
import { getRepository } from "@/stores/database";

const PAGE_SIZE = 30;
const TOPICS = ["episodes", "triggers"];

// The episodes that match a filter, a page at a time. After a change it reads as far as it had, to keep the place.
export function useEpisodePages({ triggerId, minIntensity, maxIntensity }) {
  const reach = useRef(null);
  const [extended, setExtended] = useState(null);

  const loadFromTop = useCallback(
    async ({ episodes }) => {
      const filter = { triggerId, minIntensity, maxIntensity };
      const key = JSON.stringify(filter);
      const limit = reach.current?.key === key ? reach.current.limit : PAGE_SIZE;
      return { key, filter, limit, rows: await episodes.list({ ...filter, limit }) };
    },
    [triggerId, minIntensity, maxIntensity],
  );
  const top = useQuery(TOPICS, loadFromTop);
  const loaded = extended && extended.top === top ? extended : top;

  async function loadMore() {
    if (!loaded || loaded.rows.length < loaded.limit) return;
    const { episodes } = await getRepository();
    const page = await episodes.list({ ...loaded.filter, limit: PAGE_SIZE, after: loaded.rows.at(-1) });
    reach.current = { key: loaded.key, limit: loaded.limit + PAGE_SIZE };
    setExtended({ ...loaded, ...reach.current, top, rows: [...loaded.rows, ...page] });
  }

  if (extended?.error) throw extended.error;
  return { episodes: loaded?.rows, loadMore: () => loadMore().catch((error) => setExtended({ error })) };
}
