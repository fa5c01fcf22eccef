import { Problem } from "@/components/base/Problem";
import { OptionRow, RowCard } from "@/components/base/Rows";
import { TapGuard } from "@/components/base/TapGuard";
import { Segments } from "@/components/inputs/Segments";
import { SoundRow, useSoundChoice } from "@/components/inputs/SoundChoice";
import { Switch } from "@/components/inputs/Switch";
import { THEME_NAMES } from "@/entities/settings";
import { useAttempt } from "@/hooks/useAttempt";
import { saveSettings, useSettings } from "@/stores/settings";

const THEMES = Object.entries(THEME_NAMES).map(([value, label]) => ({ value, label, testID: `theme-${value}` }));

export function Preferences() {
  const { hapticsEnabled, theme } = useSettings();
  const { attempt, failure } = useAttempt();
  const save = (change) => attempt(() => saveSettings(change));
  const soundChoice = useSoundChoice(save);
  return (
    // The sheet's Close can lie over these.
    <TapGuard stops="lateTaps" className="gap-3">
      <RowCard>
        <Switch
          testID="haptics"
          label="Haptics"
          hint="Vibrates at each step of an exercise"
          isOn={hapticsEnabled}
          onChange={(isOn) => save({ hapticsEnabled: isOn })}
        />
        <SoundRow {...soundChoice} />
        <OptionRow label="Theme">
          <Segments label="Theme" options={THEMES} value={theme} onChange={(chosen) => save({ theme: chosen })} />
        </OptionRow>
      </RowCard>
      <Problem message={failure ?? soundChoice.problem} />
    </TapGuard>
  );
}
