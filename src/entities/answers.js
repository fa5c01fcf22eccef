import { findTechnique } from "./technique";
import { excessMessage } from "./text";

export const ANSWER_LIMIT = 300;

export const answerProblem = (answer) => excessMessage("This answer is", answer, ANSWER_LIMIT);

// Every answer that was given in these exercises, under its prompt.
export const answersAsNotes = (exercises) =>
  exercises
    .flatMap(({ session, answers }) =>
      findTechnique(session.techniqueId)
        .steps.map((step, index) => answers[index]?.trim() && `${step.label}\n${answers[index].trim()}`)
        .filter(Boolean),
    )
    .join("\n\n");
