export const TAB_ROW_HEIGHT = 64;

// The row of tabs, and the margin between it and the bottom of the screen.
export const tabBarHeight = (insets) => TAB_ROW_HEIGHT + Math.max(insets.bottom, 10);
