import { create } from "zustand";
import { guardNextTap } from "./tapGuard";

export const useDialog = create(() => ({ question: null }));

// Resolves to "confirm", "alternative" or "cancel", once the dialog has closed.
// A question is `{ title, message, confirmLabel, cancelLabel, alternativeLabel, requiredWord, isSafe }`,
// where `isSafe` says that confirming loses nothing.
export function ask(question) {
  if (useDialog.getState().question) return Promise.resolve("cancel");
  return new Promise((resolve) => {
    const answer = (choice) => {
      useDialog.setState({ question: null });
      guardNextTap();
      resolve(choice);
    };
    useDialog.setState({ question: { ...question, answer } });
    guardNextTap();
  });
}

export const confirm = async (question) => (await ask(question)) === "confirm";
