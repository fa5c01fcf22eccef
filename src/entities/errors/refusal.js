// Input that breaks a rule, as opposed to a write that failed. Its message is for the user.
export class Refusal extends Error {
  name = "Refusal";
}

export function refuseIf(message) {
  if (message) throw new Refusal(message);
}

export const problemWith = (schema, value) => schema.safeParse(value).error?.issues[0].message ?? null;
