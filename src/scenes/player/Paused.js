import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { OptionRow, RowCard } from "@/components/base/Rows";
import { TapGuard } from "@/components/base/TapGuard";
import { Segments } from "@/components/inputs/Segments";
import { SoundRow, useSoundChoice } from "@/components/inputs/SoundChoice";
import { Switch } from "@/components/inputs/Switch";
import { skipPart } from "@/entities/exercise/run";
import { hasPhase, lengthsOf } from "@/entities/exercise/technique";
import { muscleGroupsIn } from "@/entities/exercise/timeline";
import { steer, useReading } from "@/stores/exercise";
import { remember } from "@/stores/settings";
import { PhaseWords } from "./PhaseWords";

function LengthRow({ technique, plan }) {
  const options = lengthsOf(technique).map((length) => ({
    ...length,
    value: length,
    testID: `length-${length.rounds}`,
  }));
  const choose = ({ rounds }) => remember({ routines: { [technique.id]: { rounds } } });
  return (
    <OptionRow label="Length" {...technique.lengthRow}>
      <Segments label="Length" isLarge segmentWidth={62} options={options} value={plan.length} onChange={choose} />
    </OptionRow>
  );
}

function PartRow({ timeline, part }) {
  const groups = muscleGroupsIn(timeline.steps);
  const index = groups.findIndex((group) => group.part === part);
  return (
    <OptionRow label={`Part ${index + 1} of ${groups.length}`} hint={groups[index].label}>
      <Button
        testID="skip-part"
        label="Skip this part"
        variant="text"
        isLarge
        shouldGuardNextTap
        className="-mr-3 shrink"
        onPress={() => steer(skipPart)}
      />
    </OptionRow>
  );
}

// The technique's caution, and all its options in one card.
export function Paused({ run: { technique, plan, timeline } }) {
  const { part } = useReading("step");
  const soundChoice = useSoundChoice(remember);
  return (
    <>
      <PhaseWords step={{ label: "Paused", detail: technique.caution ?? "Carry on when you're ready." }} />
      {/* Above the card, where it takes its room from the guide and moves no option. */}
      <Problem message={soundChoice.problem} />
      <RowCard testID="options">
        {lengthsOf(technique).length > 1 && <LengthRow technique={technique} plan={plan} />}
        {part && <PartRow timeline={timeline} part={part} />}
        <SoundRow isLarge {...soundChoice} />
        {hasPhase(technique, "hold") && (
          <TapGuard stops="lateTaps">
            <Switch
              shouldGuardNextTap
              testID="no-holds"
              label="Skip breath holds"
              hint="If you're pregnant, or have heart, lung or blood pressure problems"
              isOn={!plan.hasHolds}
              onChange={(noHolds) => remember({ noHolds })}
            />
          </TapGuard>
        )}
      </RowCard>
    </>
  );
}
