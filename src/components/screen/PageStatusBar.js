import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useTheme } from "@/hooks/useTheme";

// For a screen with no header band, where the status bar lies on the page itself. It gives way to a screen above it.
export function PageStatusBar() {
  const { scheme } = useTheme();
  return useIsFocused() && <StatusBar style={scheme === "dark" ? "light" : "dark"} />;
}
