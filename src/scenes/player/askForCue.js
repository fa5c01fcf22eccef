import { pauseRun } from "@/entities/exercise/run";
import { openSound, setIsMuted, useCues } from "@/stores/cues";
import { ask } from "@/stores/dialog";
import { steer } from "@/stores/exercise";
import { remember, useSettings } from "@/stores/settings";

// Resolves to whether there is something to follow with the eyes closed. If there is not, it pauses and offers to
// turn something on.
export async function askForCue() {
  const { hapticsEnabled, sound } = useSettings.getState();
  const { outputs, isMuted } = useCues.getState();
  const hasSound = Boolean(outputs[sound]);
  if (hapticsEnabled || (hasSound && !isMuted)) return true;

  steer(pauseRun);
  const choice = await ask({
    title: "Before you close your eyes",
    message: "Turn on vibration or sound, so that you have something to follow.",
    confirmLabel: "Turn on vibration",
    alternativeLabel: hasSound ? "Unmute" : "Turn on tones",
    isSafe: true,
  });
  if (choice === "cancel") return false;
  if (choice === "confirm") {
    remember({ hapticsEnabled: true });
    return true;
  }
  setIsMuted(false);
  if (!hasSound) remember({ sound: "tones" });
  return hasSound || openSound("tones");
}
