// A phone pastes a text of any size in one step.
export const useLargePaste = () => undefined;
