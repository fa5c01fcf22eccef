import Slider from "@react-native-community/slider";
import { useRef, useState } from "react";
import { View } from "react-native";
import { MAX_LEVEL, MIN_LEVEL, outOfTen } from "@/entities/episode/intensity";
import { useTheme } from "@/hooks/useTheme";
import { adjustableProps } from "./adjustableProps";

export function IntensitySlider({ level, onChange }) {
  const { colors } = useTheme();
  // The slider also reports values that nobody chose, such as its own at mount.
  const hold = useRef(null);
  const [resets, setResets] = useState(0);
  // A hidden thumb leaves a gap in the track, so until there is a value a plain line stands in for both.
  const onceSet = (color) => (level ? color : "transparent");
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
      className="px-1.5"
      aria-label="Intensity"
      aria-valuetext={level ? outOfTen(level) : "Not set"}
      {...adjustableProps(level, stepBy)}
    >
      {/* A browser must leave a sideways drag to the slider. */}
      <View aria-hidden className="h-11 web:touch-pan-y" onPointerCancel={undoHold}>
        {!level && <View className="absolute inset-x-0 top-5 h-1 rounded-full bg-line" />}
        <Slider
          key={resets}
          testID="intensity-track"
          style={{ height: 44 }}
          minimumValue={MIN_LEVEL}
          maximumValue={MAX_LEVEL}
          step={1}
          tapToSeek
          value={level ?? MIN_LEVEL}
          thumbTintColor={onceSet(colors.action)}
          minimumTrackTintColor={onceSet(colors.action)}
          maximumTrackTintColor={onceSet(colors.outline)}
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
