// A browser makes room for the keyboard by itself. The library would do nothing here, and be slow to start.
export { ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView } from "react-native";

const Through = ({ children }) => children;

export { Through as KeyboardProvider, Through as KeyboardStickyView };

export const KeyboardController = { dismiss: async () => {} };

export const useKeyboardState = (select) => select({ isVisible: false });
