import { useRef, useState } from "react";
import { Platform, View } from "react-native";
import { OptionRow } from "@/components/base/Rows";
import { Hint } from "@/components/base/Text";
import { SOUND_NAMES } from "@/entities/settings";
import { openSound, setIsMuted, useCues } from "@/stores/cues";
import { useSettings } from "@/stores/settings";
import { Segments } from "./Segments";

const OPTIONS = Object.entries(SOUND_NAMES).map(([value, label]) => ({ value, label, testID: `sound-${value}` }));

const SOUND_UNAVAILABLE = {
  tones: "This phone couldn't play the tones.",
  voice: "To use Voice, add an English voice in your phone's speech settings.",
};

const ABOUT_SILENT_MODE =
  Platform.OS === "web" ? "Sound may play even in silent mode." : "Muted when your phone is on silent or vibrate.";

// `choose(kind)` calls `onChoose({ sound })` once that sound is known to work. `problem` says why one does not.
export function useSoundChoice(onChoose) {
  const sound = useSettings((settings) => settings.sound ?? "off");
  const [tried, setTried] = useState(null);
  const latest = useRef(null);
  const hasFailed = useCues((cues) => cues.outputs[tried ?? sound] === null);

  async function choose(kind) {
    latest.current = kind;
    setTried(kind);
    if (!(await openSound(kind)) || latest.current !== kind) return;
    setIsMuted(false);
    onChoose({ sound: kind });
  }

  return { sound, choose, problem: hasFailed ? SOUND_UNAVAILABLE[tried ?? sound] : null };
}

export const SoundRow = ({ sound, choose, isLarge }) => (
  <View className="pb-2">
    <OptionRow label="Sound">
      <Segments label="Sound" options={OPTIONS} value={sound} onChange={choose} isLarge={isLarge} />
    </OptionRow>
    <Hint>{ABOUT_SILENT_MODE}</Hint>
  </View>
);
