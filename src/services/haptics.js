import { selectionAsync } from "expo-haptics";
import { rhythmOf } from "@/entities/exercise/rhythm";
import { vibrate, stopVibrating } from "./vibration";

// A device without haptics rejects, and that is not worth a word.
export const playTick = () => selectionAsync().catch(() => {});

export const playRhythm = (phase) => vibrate(rhythmOf(phase).gaps);

export const stopRhythm = stopVibrating;
