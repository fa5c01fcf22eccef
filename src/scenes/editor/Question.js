import { Heading } from "@/components/base/Text";
import { useFormValue } from "./useField";

// By field, in the tense of each timing.
const QUESTIONS = {
  triggers: { before: "What's setting it off?", during: "What set it off?", after: "What set it off?" },
  notes: { before: "What's bothering you?", during: "What's happening?", after: "What happened?" },
  strategies: { before: "What have you tried?", during: "What have you tried?", after: "What did you try?" },
  reactions: { before: "How are you reacting?", during: "How have you reacted?", after: "How did you react?" },
};

export const useQuestion = (field) => useFormValue(({ draft }) => QUESTIONS[field][draft.timing]);

export const Question = ({ field }) => <Heading size="question">{useQuestion(field)}</Heading>;
