import { StatusBar } from "expo-status-bar";
import { useTheme } from "@/hooks/useTheme";

// For a screen with no header band, where the status bar lies on the page itself.
export const PageStatusBar = () => <StatusBar style={useTheme().scheme === "dark" ? "light" : "dark"} />;
