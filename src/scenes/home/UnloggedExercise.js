import { useNavigation } from "@react-navigation/native";
import { findTechnique } from "@/entities/exercise/technique";
import { listInWords } from "@/entities/text/text";
import { HOUR_MS } from "@/entities/time/moment";
import { midSentence } from "@/entities/time/timeWords";
import { useAttempt } from "@/hooks/useAttempt";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useNow, useTimeWords } from "@/stores/device";
import { OfferRow } from "./OfferRow";

export const OFFERED_FOR_MS = 12 * HOUR_MS;

// Offers to log the latest visit among `unlogged`. Dismissing it dismisses the earlier ones too, or the row would stay.
export function UnloggedExercise({ unlogged }) {
  const navigation = useNavigation();
  const { nameMoment } = useTimeWords();
  const { attempt, failure } = useAttempt();
  const now = useNow();
  const latest = unlogged.at(-1);
  if (!latest || now - latest.session.started.at > OFFERED_FOR_MS) return null;

  const exercises = unlogged.filter(({ visitId }) => visitId === latest.visitId);
  const names = new Set(exercises.map(({ session }) => findTechnique(session.techniqueId).name));
  const line = `${listInWords([...names])}, ${midSentence(nameMoment(exercises[0].session.started))}`;
  const dismiss = () => attempt(() => repository.sessions.dismiss(unlogged.map(({ session }) => session)));
  return (
    <OfferRow
      testID="unlogged-exercise"
      offer={{ title: "Log what happened?", lines: [line] }}
      icon={findTechnique(latest.session.techniqueId).icon}
      failure={failure}
      removal={{
        testID: "dismiss-exercise",
        "aria-label": "Dismiss",
        icon: "cross",
        shouldGuardNextTap: true,
        onPress: dismiss,
      }}
      onOpen={() => navigation.navigate(Routes.editor, { visit: { exercises } })}
    />
  );
}
