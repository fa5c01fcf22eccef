import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { TimeRing } from "./TimeRing";

const SMALLEST = 88;
const LARGEST = 380;

// The remaining-time ring, with `children(size)` inside it. It takes the room that words and controls leave.
// While the exercise runs, that is at least `share` of the screen's height, however large the text is.
export function Dial({ timeline, position, isPaused, share = 0.37, children }) {
  const window = useWindowDimensions();
  const minHeight = isPaused ? SMALLEST : window.height * share;
  const [room, setRoom] = useState({ width: window.width - 32, height: window.height * 0.45 });
  // Even, or the ring's halves would leave a seam.
  const size = 2 * Math.floor(Math.max(SMALLEST, Math.min(room.width, room.height, LARGEST)) / 2);

  return (
    <View className="grow" style={{ minHeight }} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center" style={{ opacity: isPaused ? 0.45 : 1 }}>
        <View className="items-center justify-center" style={{ width: size, height: size }}>
          <TimeRing size={size} timeline={timeline} position={position} />
          {children(size)}
        </View>
      </View>
    </View>
  );
}
