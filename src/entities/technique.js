import techniques from "@/content/techniques.json";

export { techniques };

export const findTechnique = (id) => techniques.find((technique) => technique.id === id);

export const isTimed = (technique) => technique.steps[0].seconds !== undefined;

const ONE_ROUND = { rounds: 1, isDefault: true };

export const lengthsOf = (technique) => technique.lengths ?? [ONE_ROUND];

export const defaultLengthOf = (technique) => lengthsOf(technique).find((length) => length.isDefault);
