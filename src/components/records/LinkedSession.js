import { Hint } from "@/components/base/Text";
import { outOfTen } from "@/entities/episode/intensity";
import { describeSession } from "@/entities/exercise/session";
import { useTimeWords } from "@/stores/device";

export function LinkedSession({ session }) {
  const { formatTime } = useTimeWords();
  const feeling = session.feelingAfter ? ` Feeling after: ${outOfTen(session.feelingAfter)}.` : "";
  return (
    <Hint testID="linked-session">{`Linked: ${describeSession(session)}, ${formatTime(session.started)}.${feeling}`}</Hint>
  );
}
