// Only Android has this event; elsewhere the app's state changes instead.
export const watchWindowBlur = () => () => {};
