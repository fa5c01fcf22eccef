// Only Android has a bar of buttons at the foot of the screen.
export const SystemNavigationBar = () => null;
