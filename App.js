import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Dialog } from "@/components/screen/Dialog";
import { KeyboardProvider } from "@/components/screen/keyboard";
import { PrivacyCover } from "@/components/screen/PrivacyCover";
import { ThemeProvider } from "@/components/screen/ThemeProvider";
import { afterLaunch } from "@/navigation/afterLaunch";
import { RootStack } from "@/navigation/RootStack";
import { watchSound } from "@/stores/cues";
import { openDatabase, scrubOnLeaving } from "@/stores/database";
import { watchDevice } from "@/stores/device";

export function App() {
  useEffect(() => {
    openDatabase();
    return scrubOnLeaving();
  }, []);
  useEffect(watchDevice, []);
  useEffect(watchSound, []);
  useEffect(afterLaunch, []);

  return (
    <GestureHandlerRootView>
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
    </GestureHandlerRootView>
  );
}
