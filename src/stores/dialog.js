import { Platform } from "react-native";
import { create } from "zustand";
import { guardNextTap } from "./tapGuard";

// `isPresented` is for iOS alone, which takes a dialog off the screen a moment after its question is answered.
export const useDialog = create((set) => ({
  question: null,
  isPresented: false,
  onShow: () => set({ isPresented: Platform.OS === "ios" }),
  onDismiss: () => set({ isPresented: false }),
}));

// iOS drops a share sheet that is asked for while a dialog is closing, and never reports that it did.
export async function untilDialogIsGone() {
  if (!useDialog.getState().isPresented) return;
  await new Promise((resolve) => {
    const stop = useDialog.subscribe(({ isPresented }) => !isPresented && resolve(stop()));
  });
}

// Resolves to "confirm", "alternative" or "cancel".
// A question is `{ title, message, confirmLabel, cancelLabel, alternativeLabel, requiredWord, isSafe, isFinal }`,
// where `isSafe` says that confirming loses nothing, and `isFinal` that only Cancel can be taken back.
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
