import { View } from "react-native";
import { outOfTen } from "@/entities/intensity";
import { describeSession } from "@/entities/session";
import { formatTime } from "@/services/timeWords";
import { Hint, Text } from "./Text";

export function LinkedSession({ session }) {
  const feeling = session.feelingAfter ? ` Feeling after: ${outOfTen(session.feelingAfter)}.` : "";
  return (
    <View testID="linked-session" accessible className="rounded-control bg-tint px-3 py-2">
      <Text>{`Linked exercise: ${describeSession(session)}`}</Text>
      <Hint>{`Started at ${formatTime(session.started)}.${feeling}`}</Hint>
    </View>
  );
}
