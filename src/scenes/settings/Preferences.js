import { Section } from "@/components/base/Card";
import { Problem } from "@/components/base/Problem";
import { Segments } from "@/components/inputs/Segments";
import { SoundChoice } from "@/components/inputs/SoundChoice";
import { Switch } from "@/components/inputs/Switch";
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
      <Section title="Touch" hint="Taps that you can feel, at each phase of an exercise.">
        <Switch
          testID="haptics"
          label="Haptics"
          isOn={hapticsEnabled}
          onChange={(isOn) => attemptHaptics(() => saveSettings({ hapticsEnabled: isOn }))}
        />
        <Problem message={hapticsFailure} />
      </Section>
      <Section>
        <SoundChoice title="Sound" onChoose={(change) => attemptSound(() => saveSettings(change))} />
        <Problem message={soundFailure} />
      </Section>
      <Section title="Theme">
        <Segments
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(chosen) => attemptTheme(() => saveSettings({ theme: chosen }))}
        />
        <Problem message={themeFailure} />
      </Section>
    </>
  );
}
