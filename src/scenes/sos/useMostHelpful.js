import { techniques } from "@/entities/exercise/technique";
import { rankByHelpfulness } from "@/entities/insights/helpfulness";
import { useQuery } from "@/hooks/useQuery";
import { repository } from "@/services/database/repository";
import { logFault } from "@/services/logFault";

const TOPICS = ["episodes"];

// The sheet must work without the database, so a failed read only means no mark.
const load = () =>
  repository
    .tallyTechniques()
    .then((uses) => rankByHelpfulness(techniques, uses).find(({ helped }) => helped > 0)?.id, logFault);

export const useMostHelpful = () => useQuery(TOPICS, load);
