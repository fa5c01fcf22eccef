import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ringSizeWithin, TimeRing } from "@/components/base/TimeRing";

const SMALLEST = 88;
const LARGEST = 380;
const LEAST_SHARE = 1 / 6;

// The remaining-time ring, with `children(size)` inside it. It takes the room that words and controls leave.
// While the exercise runs, that is at least a sixth of the screen's height, however large the text is. While it is
// paused, the options come first, and the dial is left out if they leave too little.
export function Dial({ timeline, position, isPaused, children }) {
  const window = useWindowDimensions();
  const minHeight = isPaused ? 0 : window.height * LEAST_SHARE;
  const [room, setRoom] = useState({ width: window.width - 32, height: window.height * 0.45 });
  const size = ringSizeWithin(Math.max(SMALLEST, Math.min(room.width, room.height, LARGEST)));
  const pausedOpacity = room.height < SMALLEST ? 0 : 0.45;

  return (
    <View
      className="grow overflow-hidden"
      style={{ minHeight }}
      onLayout={(event) => setRoom(event.nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center" style={{ opacity: isPaused ? pausedOpacity : 1 }}>
        <View className="items-center justify-center" style={{ width: size, height: size }}>
          <TimeRing size={size} total={timeline.total} position={position} />
          {children(size)}
        </View>
      </View>
    </View>
  );
}
