import { useQuery } from "./useQuery";

const TOPICS = ["triggers"];
const listTriggers = (repository) => repository.triggers.list();

export const useTriggers = () => useQuery(TOPICS, listTriggers);
