import { blankDraft } from "@/entities/episode/draft";
import { momentAt } from "@/entities/time/moment";

export const anEpisode = (fields) => ({ ...blankDraft("episode", momentAt(Date.now())), intensity: 5, ...fields });

export const triggerIdsByName = async ({ triggers }) =>
  Object.fromEntries((await triggers.list()).map(({ name, id }) => [name, id]));
