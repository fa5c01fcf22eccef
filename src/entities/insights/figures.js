// In whole numbers, because toFixed turns 87 / 20 into 4.3.
const roundHalfUp = (numerator, denominator) => Math.floor((2 * numerator + denominator) / (2 * denominator));

export const percentOf = (part, whole) => roundHalfUp(100 * part, whole);

export const averageOf = (sum, count) => (count > 0 ? roundHalfUp(10 * sum, count) / 10 : null);

export const formatAverage = (average) => average.toFixed(1);
