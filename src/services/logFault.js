import { Refusal } from "@/entities/errors/refusal";

// The user gets a plain message. A developer needs the error behind it.
export function logFault(error) {
  // eslint-disable-next-line no-console
  if (__DEV__ && !(error instanceof Refusal)) console.warn(error);
}
