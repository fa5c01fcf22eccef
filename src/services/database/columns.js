export const toIso = (at) => (at === null ? null : new Date(at).toISOString());

export const fromIso = (text) => (text === null ? null : Date.parse(text));

export const momentFrom = (iso, offset) => ({ at: fromIso(iso), offset });

// For a list that is bound as one JSON parameter.
export const isAmong = (parameter) => `IN (SELECT value FROM json_each(${parameter}))`;
