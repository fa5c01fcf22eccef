export const toIso = (at) => (at === null ? null : new Date(at).toISOString());

export const fromIso = (text) => (text === null ? null : Date.parse(text));

export const momentFrom = (iso, offset) => ({ at: fromIso(iso), offset });
