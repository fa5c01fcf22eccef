// Uses only whole numbers. In floating point 87 / 20 is just under 4.35, which toFixed would round down.
const roundHalfUp = (numerator, denominator) => Math.floor((2 * numerator + denominator) / (2 * denominator));

export const percentOf = (part, whole) => roundHalfUp(100 * part, whole);

export const averageOf = (sum, count) => (count > 0 ? roundHalfUp(10 * sum, count) / 10 : null);

export const formatAverage = (average) => average.toFixed(1);
