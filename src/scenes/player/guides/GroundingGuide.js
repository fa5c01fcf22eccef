import { useState } from "react";
import { View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { FixedText, Hint } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { toggleId } from "@/entities/list";
import { useTick } from "@/hooks/useTick";
import { useReading } from "@/stores/exercise";
import { PhaseWords } from "../PhaseWords";
import { Dial } from "./Dial";

function Mark({ number, isNamed, onPress }) {
  return (
    <Touchable
      role="checkbox"
      testID={`mark-${number}`}
      aria-label={`Thing ${number}`}
      aria-checked={isNamed}
      className={`h-14 w-14 items-center justify-center rounded-full border-2 ${isNamed ? "border-action bg-action" : "border-outline bg-card"}`}
      onPress={onPress}
    >
      {isNamed ? (
        <Icon name="check" tone="onAction" strokeWidth={3} />
      ) : (
        <FixedText fontSize={20} tone="muted">
          {number}
        </FixedText>
      )}
    </Touchable>
  );
}

export function GroundingGuide({ timeline, position, isPaused }) {
  const step = useReading("step");
  const tick = useTick();
  const [namedIds, setNamedIds] = useState([]);
  const marks = Array.from({ length: step.count }, (_, index) => ({ number: index + 1, id: `${step.index}-${index}` }));

  function toggle(id) {
    tick();
    setNamedIds((ids) => toggleId(ids, id));
  }

  return (
    <>
      <Dial timeline={timeline} position={position} isPaused={isPaused}>
        {(size) => (
          <View
            className="items-center justify-center rounded-full bg-tint"
            style={{ width: size * 0.8, height: size * 0.8 }}
          >
            <Icon name={step.icon} tone="action" size={size * 0.42} strokeWidth={1.1} />
          </View>
        )}
      </Dial>
      {!isPaused && (
        <>
          <PhaseWords step={step} size="title" hasLongLines />
          <View className="-mx-1 flex-row justify-center gap-1">
            {marks.map(({ number, id }) => (
              <Mark key={id} number={number} isNamed={namedIds.includes(id)} onPress={() => toggle(id)} />
            ))}
          </View>
          <Hint className="pb-1 text-center">Tap a circle for each thing you name.</Hint>
        </>
      )}
    </>
  );
}
