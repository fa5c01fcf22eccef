import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { TapGuard } from "@/components/base/TapGuard";
import { Hint, Text } from "@/components/base/Text";
import { BesideSos } from "@/components/screen/BesideSos";
import { PageStatusBar } from "@/components/screen/PageStatusBar";
import { CornerText, QuietHeader } from "@/components/screen/QuietHeader";
import { ScrollBody } from "@/components/screen/ScrollBody";
import { canExtend, isForgotten, minutesLeft } from "@/entities/break/break";
import { answersAsNotes } from "@/entities/exercise/answers";
import { momentAt } from "@/entities/time/moment";
import { useLastPresent } from "@/hooks/useLastPresent";
import { extendBreak } from "@/stores/break";
import { useNow, useTimeWords } from "@/stores/device";
import { useSettings } from "@/stores/settings";
import { useVisit } from "@/stores/visit";
import { FoldedPlan } from "./FoldedPlan";
import { ReturnPromise } from "./ReturnPromise";
import { useBreakExit } from "./useBreakExit";

const MEANWHILE =
  "Make sure any children are safe. Then calm down, without replaying the argument. Don't drive or drink.";
const TIME_IS_UP = "Go back now, or tell them that you need longer.";

export function Break() {
  const taken = useLastPresent(useSettings((settings) => settings.currentBreak));
  const now = useNow();
  const { formatTime } = useTimeWords();
  const askToEnd = useBreakExit(taken, isForgotten(taken, now));
  const hasAnswers = useVisit(({ exercises }) => answersAsNotes(exercises) !== "");
  const left = minutesLeft(taken, now);

  return (
    <View testID="break" className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <PageStatusBar />
      <QuietHeader title="Taking a break">
        <CornerText role="timer">{left > 0 ? `${left} min left` : "Time's up"}</CornerText>
      </QuietHeader>
      <ScrollBody
        className="gap-3 pt-2"
        paddingBottom={0}
        isMoreSpelledOut
        footer={
          <BesideSos>
            <TapGuard stops="tapsOnArrival">
              <Button testID="end-break" label="I'm back" isLarge isPinned onPress={askToEnd} />
            </TapGuard>
          </BesideSos>
        }
      >
        <View className="-mb-3 grow items-center justify-center">
          <ReturnPromise
            time={formatTime(momentAt(taken.until))}
            left={left}
            total={minutesLeft(taken, taken.started.at)}
          />
          <TapGuard stops="lateTaps">
            <Button
              testID="extend-break"
              label="+ 10 min"
              variant="text"
              isLarge
              shouldGuardNextTap
              disabled={!canExtend(taken, now)}
              onPress={extendBreak}
            />
          </TapGuard>
        </View>
        <Text size="compact" className="text-center">
          {left > 0 ? MEANWHILE : TIME_IS_UP}
        </Text>
        {left > 0 && <Hint className="text-center">You can lock your phone. No alarm will ring.</Hint>}
        {hasAnswers && (
          <Hint className="text-center">Your reframing answers aren&apos;t saved until you log this episode.</Hint>
        )}
        <FoldedPlan />
      </ScrollBody>
    </View>
  );
}
