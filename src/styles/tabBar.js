export const TAB_ROW_HEIGHT = 64;

// With the margin beneath it.
export const tabBarHeight = (insets) => TAB_ROW_HEIGHT + Math.max(insets.bottom, 10);
