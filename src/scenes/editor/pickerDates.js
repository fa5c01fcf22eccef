// The phones' pickers run in UTC, so they show and return a wall time with no zone of their own applied.
export const PICKER_ZONE = "UTC";

export const toPickerDate = (wallTime) => new Date(`${wallTime}:00Z`);

export const fromPickerDate = (date) => date.toISOString().slice(0, 16);
