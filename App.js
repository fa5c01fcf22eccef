import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Dialog } from "@/components/screen/Dialog";
import { PrivacyCover } from "@/components/screen/PrivacyCover";
import { ThemeProvider } from "@/components/screen/ThemeProvider";
import { RootStack } from "@/navigation/RootStack";
import { removeLeftoverFilesSoon } from "@/services/leftoverFiles";
import { watchSound } from "@/stores/cues";
import { scrubOnLeaving } from "@/stores/database";
import { watchAccessibility, watchClock } from "@/stores/device";

export function App() {
  useEffect(removeLeftoverFilesSoon, []);
  useEffect(scrubOnLeaving, []);
  useEffect(watchAccessibility, []);
  useEffect(watchClock, []);
  useEffect(watchSound, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider preload={false}>
        <ThemeProvider>
          <StatusBar style="light" />
          <RootStack />
          <Dialog />
          <PrivacyCover />
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
