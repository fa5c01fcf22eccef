import techniques from "@/content/techniques.json";

export { techniques };

export const findTechnique = (id) => techniques.find((technique) => technique.id === id);

export const isTimed = (technique) => technique.steps[0].seconds !== undefined;

export const hasPhase = (technique, phase) => technique.steps.some((step) => step.phase === phase);

const ONE_ROUND = { rounds: 1, isDefault: true };

export const lengthsOf = (technique) => technique.lengths ?? [ONE_ROUND];

// What a tap on a technique starts, given the settings. With none read yet, that is what a new install runs.
export function planFor(technique, { routines, noHolds }) {
  const { rounds, isIntroKnown } = routines?.[technique.id] ?? {};
  const lengths = lengthsOf(technique);
  const length = lengths.find((other) => other.rounds === rounds) ?? lengths.find((other) => other.isDefault);
  return { length, hasHolds: !noHolds, isFirstUse: !isIntroKnown };
}
