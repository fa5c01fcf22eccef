import { useRef, useState } from "react";
import { Platform, View } from "react-native";
import { Problem } from "@/components/base/Problem";
import { Heading, Hint } from "@/components/base/Text";
import { SOUND_NAMES } from "@/entities/settings";
import { openSound, setIsMuted, useCues } from "@/stores/cues";
import { useSettings } from "@/stores/settings";
import { Segments } from "./Segments";

const OPTIONS = Object.entries(SOUND_NAMES).map(([value, label]) => ({ value, label, testID: `sound-${value}` }));

const SOUND_UNAVAILABLE = {
  tones: "Tones are unavailable: this device would not play them.",
  voice: "Voice is unavailable: no offline English voice was found. The device's speech settings may offer one.",
};

const SILENT_SWITCH =
  Platform.OS === "web"
    ? "Plays over music. May play even in silent mode."
    : "Plays over music. Muted when your phone is on silent or vibrate.";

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

export function SoundChoice({ onChoose, isLarge, title }) {
  const { sound, choose, problem } = useSoundChoice(onChoose);
  return (
    <View className={title ? "gap-3" : "gap-1"}>
      <View>
        {title && <Heading>{title}</Heading>}
        <Hint>{SILENT_SWITCH}</Hint>
      </View>
      <Segments label="Sound" options={OPTIONS} value={sound} onChange={choose} isLarge={isLarge} />
      <Problem message={problem} />
    </View>
  );
}
