import { useIsFocused } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FixedText } from "@/components/base/Text";
import { ringSizeWithin, TimeRing } from "@/components/base/TimeRing";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const SMALLEST_RING = 200;
const LARGEST_RING = 340;
// What the header, the advice, the folded plan and the buttons take.
const HEIGHT_OF_THE_REST = 370;

// The sentence to say or to hold up, inside the ring. `left` and `total` are minutes.
export function ReturnPromise({ time, left, total }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const room = Math.max(SMALLEST_RING, height - top - bottom - HEIGHT_OF_THE_REST);
  const size = ringSizeWithin(Math.min(width - 32, room, LARGEST_RING));
  const position = useDerivedValue(() => Math.max(0, total - left));
  const [headline, lead] =
    left > 0 ? ["I need a break.", "I'll be back at"] : ["Time to go back.", "Your break ended at"];
  const sentence = `${headline} ${lead} ${time}.`;
  useAnnouncement(useIsFocused() && sentence);
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <TimeRing size={size} total={total} position={position} />
      <View accessible aria-live="polite" className="items-center">
        <FixedText fontSize={size * 0.098}>{headline}</FixedText>
        <FixedText fontSize={size * 0.08} isStrong={false}>
          {lead}
        </FixedText>
        <FixedText testID="break-until" fontSize={size * 0.17}>
          {time}
        </FixedText>
      </View>
    </View>
  );
}
