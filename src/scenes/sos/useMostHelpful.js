import { effectsOf } from "@/entities/effects";
import { techniques } from "@/entities/technique";
import { useQuery } from "@/hooks/useQuery";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";

const TOPICS = ["episodes"];

// The sheet must work without the database, so a failed read only means no mark.
const load = () =>
  repository
    .tallyTechniques()
    .then((uses) => effectsOf(techniques, uses).find(({ helped }) => helped > 0)?.id, logFault);

export const useMostHelpful = () => useQuery(TOPICS, load);
