import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Dialog } from "@/components/screen/Dialog";
import { GestureRoot } from "@/components/screen/GestureRoot";
import { KeyboardProvider } from "@/components/screen/keyboard";
import { PrivacyCover } from "@/components/screen/PrivacyCover";
import { ThemeProvider } from "@/components/screen/ThemeProvider";
import { Root } from "@/navigation/Root";
import { watchSound } from "@/stores/cues";
import { scrubOnLeaving } from "@/stores/database";
import { watchAccessibility } from "@/stores/device";

export function App() {
  useEffect(scrubOnLeaving, []);
  useEffect(watchAccessibility, []);
  useEffect(watchSound, []);

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <ThemeProvider>
            <StatusBar style="light" />
            <Root />
            <Dialog />
            <PrivacyCover />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
