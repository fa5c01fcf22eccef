import { Section } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Problem } from "@/components/Problem";
import { Segments } from "@/components/Segments";
import { SoundChoice } from "@/components/SoundChoice";
import { THEME_NAMES } from "@/entities/settings";
import { useAttempt } from "@/hooks/useAttempt";
import { saveSettings, useSettings } from "@/stores/settings";

const THEMES = Object.entries(THEME_NAMES).map(([value, label]) => ({ value, label, testID: `theme-${value}` }));

export function Preferences() {
  const { hapticsEnabled, theme } = useSettings();
  const { attempt: attemptHaptics, failure: hapticsFailure } = useAttempt();
  const { attempt: attemptTheme, failure: themeFailure } = useAttempt();
  const { attempt: attemptSound, failure: soundFailure } = useAttempt();
  return (
    <>
      <Section title="Haptics" hint="Taps that you can feel, at each phase of an exercise.">
        <Chip
          testID="haptics"
          role="switch"
          aria-label="Haptics"
          aria-checked={hapticsEnabled}
          label={hapticsEnabled ? "Haptics are on" : "Haptics are off"}
          look={hapticsEnabled ? "on" : "off"}
          onPress={() => attemptHaptics((repository) => saveSettings(repository, { hapticsEnabled: !hapticsEnabled }))}
        />
        <Problem message={hapticsFailure} />
      </Section>
      <Section title="Sound">
        <SoundChoice onChoose={(change) => attemptSound((repository) => saveSettings(repository, change))} />
        <Problem message={soundFailure} />
      </Section>
      <Section title="Theme">
        <Segments
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(chosen) => attemptTheme((repository) => saveSettings(repository, { theme: chosen }))}
        />
        <Problem message={themeFailure} />
      </Section>
    </>
  );
}
