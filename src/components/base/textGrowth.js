import { Dimensions } from "react-native";
import { create } from "zustand";

// One listener for every text, and a text draws again only when its own answer changes.
const useWindow = create(() => Dimensions.get("window"));
Dimensions.addEventListener("change", ({ window }) => useWindow.setState(window));

// The longest words just fit the page's column at 200% on a screen 320 pt wide. A wider column allows more.
const PAGE_MARGINS = 32;
const mostGrowthAt = (width) => 2 * Math.max(1, (width - PAGE_MARGINS) / (320 - PAGE_MARGINS));

// The multiplier that holds text back, or undefined while the system's text size is within it.
export const useGrowthCap = (most) =>
  useWindow(({ width, fontScale }) => {
    const cap = most ?? mostGrowthAt(width);
    return fontScale > cap ? cap : undefined;
  });
