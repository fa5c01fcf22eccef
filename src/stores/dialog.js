import { create } from "zustand";

export const useDialog = create(() => ({ question: null }));

// Resolves to "confirm", "alternative" or "cancel", once the dialog has closed.
// A question is `{ title, message, confirmLabel, cancelLabel, alternativeLabel, requiredWord, isSafe }`,
// where `isSafe` says that confirming loses nothing.
export function ask(question) {
  if (useDialog.getState().question) return Promise.resolve("cancel");
  return new Promise((resolve) => {
    const answer = (choice) => {
      useDialog.setState({ question: null });
      resolve(choice);
    };
    useDialog.setState({ question: { ...question, answer } });
  });
}

export const confirm = async (question) => (await ask(question)) === "confirm";
