import { StorageFault } from "@/entities/errors/fault";

export const toIso = (at) => (at === null ? null : new Date(at).toISOString());

// SQLite's own check passes a garbled time. Calling it damage leads to Repair, where it would otherwise crash a screen.
export function fromIso(text) {
  const at = text === null ? null : Date.parse(text);
  if (Number.isNaN(at)) throw new StorageFault("damaged");
  return at;
}

export const momentFrom = (iso, offset) => ({ at: fromIso(iso), offset });

// Always later than the last edit, even by a clock that was set back. Otherwise an older backup could undo this one.
export const editTimeAfter = (lastEdit, now) => toIso(Math.max(now, Date.parse(lastEdit) + 1 || now));

// For a list that is bound as one JSON parameter.
export const isAmong = (parameter) => `IN (SELECT value FROM json_each(${parameter}))`;
