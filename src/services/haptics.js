import { selectionAsync } from "expo-haptics";
import { rhythmOf } from "@/entities/rhythm";
import { playTaps, stopTaps } from "./taps";

// A device without haptics rejects, and that is not worth a word.
export const playTick = () => selectionAsync().catch(() => {});

export const playRhythm = (phase) => playTaps(rhythmOf(phase).gaps);

export const stopRhythm = stopTaps;
