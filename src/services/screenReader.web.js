// A browser does not tell, and React Native Web always answers yes.
export const watchScreenReader = () => () => {};
