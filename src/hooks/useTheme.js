import { createContext, useContext } from "react";

// `{ scheme, colors, fonts }`, for what a class name cannot reach: SVG, animation and native props.
export const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);
