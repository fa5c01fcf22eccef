import { playRhythm, playTick } from "@/services/haptics";
import { useDatabase } from "./database";

// False until the settings are read, so a phone that was set to stay still never buzzes.
export const areHapticsOn = (state = useDatabase.getState()) => state.settings?.hapticsEnabled === true;

export const tick = () => areHapticsOn() && playTick();

export const cuePhase = (phase) => areHapticsOn() && playRhythm(phase);
