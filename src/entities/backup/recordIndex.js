// The records that have passed their checks so far, as a map by id for each list.
import { linkedIds } from "../episode/tag";
import { techniques } from "../exercise/technique";
import { byId } from "../list";
import { LINKS } from "./links";
import { LISTS } from "./records";

export const newIndex = () => ({
  ...Object.fromEntries(LISTS.map((list) => [list, new Map()])),
  techniques: byId(techniques),
});

export const historyIn = (index, settings) => ({
  settings,
  ...Object.fromEntries(LISTS.map((list) => [list, [...index[list].values()]])),
});

// Those of LINKS through which an episode names a record that is not in the index.
export const brokenLinksIn = (episode, index) =>
  LINKS.filter((link) => {
    const isMissing = (id) => id !== null && !index[link.list].has(id);
    return (
      linkedIds(episode, link).some(isMissing) || (link.list === "sessions" && isMissing(episode.exerciseSessionId))
    );
  });
