import { ANSWER_LIMIT, answerProblem } from "@/entities/exercise/answers";
import { endRun } from "@/entities/exercise/run";
import { firstCharacters } from "@/entities/text/shorten";
import { confirm } from "@/stores/dialog";
import { steer, useExercise } from "@/stores/exercise";
import { latestExercise, setAnswer } from "@/stores/visit";

// End always works, but an answer over its limit may neither pass into the notes nor be cut without a word.
export async function endExercise() {
  const { index } = useExercise.getState().reading.step;
  const answer = latestExercise().answers[index] ?? "";
  const message = answerProblem(answer);
  if (message) {
    const question = {
      title: "Shorten this answer?",
      message,
      confirmLabel: "Shorten it and end",
      cancelLabel: "Go back",
    };
    if (!(await confirm(question))) return;
    setAnswer(index, firstCharacters(answer, ANSWER_LIMIT.most));
  }
  steer(endRun);
}
