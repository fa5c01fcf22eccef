import { excessMessage, lengthOf } from "../text/text";
import { findTechnique } from "./technique";

export const ANSWER_LIMIT = { subject: "This answer is", most: 300 };

export const answerProblem = (answer) => excessMessage(ANSWER_LIMIT, lengthOf(answer));

// Every answer that was given in these exercises, under its prompt.
export const answersAsNotes = (exercises) =>
  exercises
    .flatMap(({ session, answers }) =>
      findTechnique(session.techniqueId)
        .steps.map((step, index) => answers[index]?.trim() && `${step.label}\n${answers[index].trim()}`)
        .filter(Boolean),
    )
    .join("\n\n");
