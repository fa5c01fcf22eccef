import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { TimeRing } from "./TimeRing";

const MIN_SIZE = 112;
const MAX_SIZE = 340;

// The remaining-time ring, with `children(size)` inside it. It takes the room that words and controls leave.
export function Dial({ timeline, position, children }) {
  const window = useWindowDimensions();
  const [room, setRoom] = useState({ width: window.width - 32, height: window.height * 0.4 });
  const size = Math.floor(Math.max(MIN_SIZE, Math.min(room.width, room.height, MAX_SIZE)));

  return (
    <View className="grow" style={{ minHeight: MIN_SIZE }} onLayout={(event) => setRoom(event.nativeEvent.layout)}>
      <View className="absolute inset-0 items-center justify-center">
        <View className="items-center justify-center" style={{ width: size, height: size }}>
          <TimeRing size={size} timeline={timeline} position={position} />
          {children(size)}
        </View>
      </View>
    </View>
  );
}
