// Only Android reports that another window has taken the focus. Elsewhere the app's state changes instead.
export const watchWindowBlur = () => () => {};
