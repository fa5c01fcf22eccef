import { selectionAsync } from "expo-haptics";
import { rhythmOf } from "@/entities/exercise/rhythm";
import { vibrate, stopVibrating } from "./vibration";

// A device without haptics rejects, which the user need not hear about.
export const playTick = () => selectionAsync().catch(() => {});

export const playRhythm = (phase) => vibrate(rhythmOf(phase).gaps);

export const stopRhythm = stopVibrating;
