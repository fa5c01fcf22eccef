import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { useFonts } from "expo-font";
import { vars } from "nativewind";
import { useEffect, useMemo } from "react";
import { useColorScheme, View } from "react-native";
import { ThemeContext, useTheme } from "@/hooks/useTheme";
import { applyTheme } from "@/services/appearance";
import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";
import { themes } from "@/styles/palette";
import { SystemNavigationBar } from "./SystemNavigationBar";

const SYSTEM_FONTS = { regular: {}, strong: { fontWeight: "600" } };
const OWN_FONTS = {
  regular: { fontFamily: "SourceSans3_400Regular" },
  strong: { fontFamily: "SourceSans3_600SemiBold" },
};

// Gives the colour classes their values. A modal needs its own, because on web it lives outside the app's root.
export function ThemeScope({ children }) {
  return (
    <View className="flex-1" style={useTheme().variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({ children }) {
  // The first paint does not wait: the system font stands in until these arrive.
  const [areFontsLoaded] = useFonts({ SourceSans3_400Regular, SourceSans3_600SemiBold });
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const choice = useSettings((settings) => settings.theme);
  const hasFailed = useDatabase((database) => database.failure !== null);
  const wanted = choice ?? (hasFailed ? "system" : "launch");
  const name = wanted === "system" ? systemScheme : wanted;
  const scheme = name === "light" ? "light" : "dark";

  useEffect(() => {
    if (choice) applyTheme(choice);
  }, [choice]);

  const theme = useMemo(
    () => ({
      scheme,
      colors: themes[name],
      variables: vars(themes[name]),
      fonts: areFontsLoaded ? OWN_FONTS : SYSTEM_FONTS,
    }),
    [scheme, name, areFontsLoaded],
  );

  return (
    <ThemeContext value={theme}>
      <SystemNavigationBar style={scheme === "dark" ? "light" : "dark"} hidden={false} />
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext>
  );
}
