import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { TapGuard } from "@/components/base/TapGuard";
import { Hint } from "@/components/base/Text";
import { skipIntro, skipPart } from "@/entities/exercise/run";
import { hasPhase } from "@/entities/exercise/technique";
import { steer, useExercise } from "@/stores/exercise";
import { remember } from "@/stores/settings";
import { Receding } from "./Receding";

const ABOUT_HOLDS = "Skip the holds if you're pregnant or have heart, lung or blood pressure problems.";

const SkipButton = (props) => (
  <Button variant="text" isLarge isPinned shouldGuardNextTap className="shrink" {...props} />
);

const SkipRow = (props) => (
  <TapGuard stops="lateTaps" className="-mt-3 flex-row items-center justify-evenly" {...props} />
);

const SkipIntro = () => <SkipButton testID="skip-intro" label="Skip intro" onPress={() => steer(skipIntro)} />;

const useIsBefore = (position) => useExercise((state) => state.reading.step.start < position);

// A technique's caution, for the opening of its first use.
export function Caution({ run: { technique, plan, timeline } }) {
  const isOpening = useIsBefore(timeline.openingEnd);
  if (!technique.caution || !plan.isFirstUse) return null;
  return (
    <Receding isAway={!isOpening}>
      <Hint testID="caution" size="caption" className="text-center">
        {hasPhase(technique, "hold") ? `${technique.caution} ${ABOUT_HOLDS}` : technique.caution}
      </Hint>
    </Receding>
  );
}

// While the exercise runs, the holds can be skipped but not brought back. A stray tap must never give them to someone
// who has turned them off.
const HoldSkips = ({ run: { plan, timeline }, isInIntro }) => (
  <Receding testID="skips" isAway={!useIsBefore(timeline.openingEnd)}>
    <SkipRow>
      <View className="flex-[3] items-center">
        {plan.hasHolds ? (
          <SkipButton testID="no-holds" label="Skip breath holds" onPress={() => remember({ noHolds: true })} />
        ) : (
          <SkipButton label="Holds are skipped" icon="check" disabled />
        )}
      </View>
      {isInIntro && (
        <View className="flex-[2] items-center">
          <SkipIntro />
        </View>
      )}
    </SkipRow>
  </Receding>
);

function MuscleSkips({ isInIntro }) {
  const isInPart = useExercise((state) => state.reading.step.part !== undefined);
  return (
    <SkipRow>
      <SkipButton testID="skip-part" label="Skip this part" disabled={!isInPart} onPress={() => steer(skipPart)} />
      {isInIntro && <SkipIntro />}
    </SkipRow>
  );
}

// The ways to follow a caution. They are pinned above the controls, so they are in view whenever it is.
export function Skips({ run }) {
  const isInIntro = useIsBefore(run.timeline.introEnd);
  if (hasPhase(run.technique, "tense")) return <MuscleSkips isInIntro={isInIntro} />;
  return hasPhase(run.technique, "hold") && run.plan.isFirstUse && <HoldSkips run={run} isInIntro={isInIntro} />;
}
