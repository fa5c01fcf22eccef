import { playTick } from "@/services/haptics";
import { useSettings } from "@/stores/settings";

// A function that gives the light tap of a choice, if haptics are on.
export function useTick() {
  const isOn = useSettings((settings) => settings.hapticsEnabled);
  return () => isOn && playTick();
}
