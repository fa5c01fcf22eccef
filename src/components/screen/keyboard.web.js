// A browser makes room for the keyboard by itself. The library would do nothing here, and be slow to start.
import { ScrollView, View } from "react-native";

export { View as KeyboardAvoidingView };

// With these, a keystroke lays out what scrolls and nothing around it.
const SELF_CONTAINED = { position: "absolute", inset: 0, contain: "strict" };

export const KeyboardAwareScrollView = ({ style, ...props }) => (
  <View style={style}>
    <ScrollView style={SELF_CONTAINED} {...props} />
  </View>
);

const Through = ({ children }) => children;

export { Through as KeyboardProvider, Through as KeyboardStickyView };

export const KeyboardController = { dismiss: async () => {} };

export const useKeyboardState = (select) => select({ isVisible: false });
