import { Refusal } from "./refusal";

const SAVE_FAILED = "Couldn't save. Please try again.";

// SQLite's own words are the one part of an error that all three platforms pass on alike.
const SIGNS = {
  full: /disk is full|QuotaExceeded|No space left|isn.t enough space/,
  damaged: /image is malformed|malformed database schema|not a database|unsupported file format/,
  inUse: /NoModificationAllowed/,
  unreadable: /I\/O error|unable to open/,
};

const ADVICE = {
  full: "There's no free space left on this device.",
  damaged: "The file that holds your episodes is damaged.",
};

// A fault whose cause the app has worked out for itself.
export class StorageFault extends Error {
  name = "StorageFault";

  constructor(reason, cause) {
    super(`The database cannot be used: ${reason}`, { cause });
    this.reason = reason;
  }
}

// One of SIGNS, or "newer", "migration" or "unfinished". Null when the error does not say.
export function reasonFor(error) {
  // A refusal quotes what the user typed, which could be anything.
  if (error instanceof Refusal) return null;
  return error.reason ?? Object.keys(SIGNS).find((reason) => SIGNS[reason].test(error.message)) ?? null;
}

export const withCause = (message, error) => [message, ADVICE[reasonFor(error)]].filter(Boolean).join(" ");

// A refusal already has words for the user. Any other error gets `message`.
export const asRefusal = (message, error) =>
  error instanceof Refusal ? error : new Refusal(withCause(message, error));

export const explainFailure = (error) => asRefusal(SAVE_FAILED, error).message;
