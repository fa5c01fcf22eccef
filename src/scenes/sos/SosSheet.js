import { useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { TapGuard } from "@/components/base/TapGuard";
import { Heading, Hint } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { ScrollWithMoreBelow } from "@/components/screen/ScrollWithMoreBelow";
import { techniques } from "@/entities/exercise/technique";
import { useStartExercise } from "@/hooks/useStartExercise";
import { TechniqueTile } from "./TechniqueTile";
import { useMostHelpful } from "./useMostHelpful";

// SOS and "Try another exercise" both lie within this distance of the bottom edge.
const OPENER_REACH = 170;

function TechniqueGroup({ title, group, markedId, onStart, ...guardProps }) {
  return (
    <TapGuard className="gap-2" {...guardProps}>
      <Heading>{title}</Heading>
      <ChipRow>
        {techniques
          .filter((technique) => technique.group === group)
          .map((technique) => (
            <TechniqueTile
              key={technique.id}
              technique={technique}
              isMarked={technique.id === markedId}
              onPress={() => onStart(technique.id)}
            />
          ))}
      </ChipRow>
    </TapGuard>
  );
}

export function SosSheet({ navigation }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // Quick relief takes a tap at once, unless large text has pushed it under the finger that opened the sheet.
  const [isQuickUnderFinger, setIsQuickUnderFinger] = useState(false);
  const top = insets.top + 12;
  const close = () => navigation.isFocused() && navigation.goBack();
  const markedId = useMostHelpful();
  const start = useStartExercise();

  return (
    <View className="flex-1 justify-end bg-scrim" style={{ paddingTop: top }}>
      <Pressable aria-hidden accessible={false} tabIndex={-1} className="absolute inset-0" onPress={close} />
      <View
        role="dialog"
        aria-label="Choose an exercise"
        onAccessibilityEscape={close}
        className="w-full max-w-page shrink self-center overflow-hidden rounded-t-sheet border-t border-outline bg-sheet"
      >
        <ScrollWithMoreBelow contentContainerClassName="gap-3 px-4 pb-2 pt-4">
          <TechniqueGroup
            title="Quick relief"
            group="quick"
            markedId={markedId}
            onStart={start}
            isExempt={!isQuickUnderFinger}
            onLayout={({ nativeEvent: { layout } }) =>
              setIsQuickUnderFinger(top + layout.y + layout.height > height - insets.bottom - OPENER_REACH)
            }
          />
          <TechniqueGroup title="Guided" group="guided" markedId={markedId} onStart={start} />
          <Hint className="text-center">Never while driving. For chest pain, call emergency services.</Hint>
        </ScrollWithMoreBelow>
        <TapGuard className="px-4 pt-1" style={{ paddingBottom: insets.bottom + 12 }}>
          <Button label="Close" variant="outline" isLarge onPress={close} />
        </TapGuard>
      </View>
    </View>
  );
}
