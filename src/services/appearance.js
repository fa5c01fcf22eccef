import { Appearance } from "react-native";

// Gives the chosen theme to the system's own pickers, sheets and menus.
export const applyTheme = (choice) => Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
