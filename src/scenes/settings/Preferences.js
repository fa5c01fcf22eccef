import { Section } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Problem } from "@/components/Problem";
import { Segments } from "@/components/Segments";
import { THEME_NAMES } from "@/entities/settings";
import { useAttempt } from "@/hooks/useAttempt";
import { updateSettings, useDatabase } from "@/stores/database";

const THEMES = Object.entries(THEME_NAMES).map(([value, label]) => ({ value, label, testID: `theme-${value}` }));

export function Preferences() {
  const { hapticsEnabled, theme } = useDatabase((state) => state.settings);
  const [attemptHaptics, hapticsFailure] = useAttempt();
  const [attemptTheme, themeFailure] = useAttempt();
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
          onPress={() => attemptHaptics(() => updateSettings({ hapticsEnabled: !hapticsEnabled }))}
        />
        <Problem message={hapticsFailure} />
      </Section>
      <Section title="Theme">
        <Segments
          label="Theme"
          options={THEMES}
          value={theme}
          onChange={(chosen) => attemptTheme(() => updateSettings({ theme: chosen }))}
        />
        <Problem message={themeFailure} />
      </Section>
    </>
  );
}
