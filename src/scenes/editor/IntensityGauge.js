import Slider from "@react-native-community/slider";
import { useRef, useState } from "react";
import { View } from "react-native";
import { LEVELS, MAX_LEVEL, MIN_LEVEL, outOfTen } from "@/entities/intensity";
import { useTheme } from "@/hooks/useTheme";
import { intensityRamp } from "@/styles/palette";
import { adjustableProps } from "./adjustableProps";

export function IntensityGauge({ level, onChange }) {
  const { colors } = useTheme();
  // The slider also reports values that nobody chose, such as its own at mount.
  const hold = useRef(null);
  const [resets, setResets] = useState(0);
  const stepBy = (steps) => onChange(Math.min(MAX_LEVEL, Math.max(MIN_LEVEL, (level ?? 0) + steps)));

  // In a browser, a finger that came down on the slider has turned out to be scrolling the page.
  function undoHold() {
    if (hold.current) onChange(hold.current.levelBefore);
    hold.current = null;
    setResets(resets + 1);
  }

  return (
    // The wrapper speaks for the slider, which would say a percentage.
    <View
      testID="intensity-slider"
      accessible
      aria-label="Intensity"
      aria-valuetext={level ? outOfTen(level) : "Not set"}
      {...adjustableProps(level, stepBy)}
    >
      <View aria-hidden onPointerCancel={undoHold}>
        <View className="h-14 flex-row items-end justify-between">
          {LEVELS.map((bar) => (
            <View
              key={bar}
              className="w-6 rounded-mark"
              style={{
                height: `${12 + bar * 8.8}%`,
                backgroundColor: intensityRamp[bar - 1],
                opacity: bar <= level ? 1 : 0.25,
              }}
            />
          ))}
        </View>
        <Slider
          key={resets}
          testID="intensity-track"
          style={{ height: 44 }}
          minimumValue={MIN_LEVEL}
          maximumValue={MAX_LEVEL}
          step={1}
          tapToSeek
          value={level ?? MIN_LEVEL}
          thumbTintColor={level ? colors.action : colors.outline}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.outline}
          onSlidingStart={() => (hold.current = { levelBefore: level })}
          onValueChange={(value) => hold.current && onChange(Math.round(value))}
          onSlidingComplete={(value) => {
            if (hold.current) onChange(Math.round(value));
            hold.current = null;
          }}
        />
      </View>
    </View>
  );
}
