import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { TapGuard } from "@/components/base/TapGuard";
import { Heading, Hint } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { BreakButton } from "@/components/records/BreakButton";
import { ScrollWithMoreBelow } from "@/components/screen/MoreBelow";
import { findTechnique, techniques } from "@/entities/exercise/technique";
import { useStartExercise } from "@/hooks/useStartExercise";
import { Routes } from "@/routes";
import { EasyStartTile, TechniqueTile } from "./TechniqueTile";
import { useMostHelpful } from "./useMostHelpful";

const EASY_START = findTechnique("calmBreath");

export function SosSheet({ navigation }) {
  const insets = useSafeAreaInsets();
  const close = () => navigation.isFocused() && navigation.goBack();
  // A second tap on "Try another" would start an exercise that nobody chose.
  const isOverDone = navigation.getState().routes.some(({ name }) => name === Routes.done);
  const markedId = useMostHelpful();
  const start = useStartExercise();
  const propsFor = (technique) => ({
    technique,
    isMarked: technique.id === markedId,
    onPress: () => start(technique.id),
  });
  const tilesOf = (group) => (
    <ChipRow>
      {techniques
        .filter((technique) => technique.group === group && technique !== EASY_START)
        .map((technique) => (
          <TechniqueTile key={technique.id} {...propsFor(technique)} />
        ))}
    </ChipRow>
  );

  return (
    <TapGuard
      stops="tapsOnArrival"
      isExempt={!isOverDone}
      className="flex-1 justify-end bg-scrim"
      style={{ paddingTop: insets.top + 4 }}
    >
      <Pressable aria-hidden accessible={false} tabIndex={-1} className="absolute inset-0" onPress={close} />
      <View
        role="dialog"
        aria-label="Choose an exercise"
        onAccessibilityEscape={close}
        className="w-full max-w-page shrink self-center overflow-hidden rounded-t-sheet bg-sheet"
      >
        <TapGuard className="shrink">
          <ScrollWithMoreBelow contentContainerClassName="px-4 pb-2">
            <View className="flex-row items-center justify-between">
              <Heading size="question">Guided</Heading>
              <Button label="Close" variant="text" isLarge className="-mr-3" onPress={close} />
            </View>
            {tilesOf("guided")}
            <Heading size="question" className="pb-2 pt-4">
              Quick relief
            </Heading>
            {tilesOf("quick")}
          </ScrollWithMoreBelow>
        </TapGuard>
        {/* Pinned, so that at any text size a second tap on SOS finds the easy start, or only words. */}
        <View className="gap-2 px-4" style={{ paddingBottom: insets.bottom + 12 }}>
          <EasyStartTile {...propsFor(EASY_START)} />
          <View className="min-h-14 flex-row items-center gap-3">
            <TapGuard>
              <BreakButton />
            </TapGuard>
            <Hint size="caption" className="flex-1">
              {"Driving? Pull over first.\nChest pain? Call emergency services."}
            </Hint>
          </View>
        </View>
      </View>
    </TapGuard>
  );
}
