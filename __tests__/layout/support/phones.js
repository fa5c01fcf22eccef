// The phones that every screen is laid out on, and a way to move the running app to one of them.
import { act } from "@testing-library/react-native";
import { Dimensions, Platform, useWindowDimensions } from "react-native";

const MODELS = Platform.select({
  ios: {
    small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
    medium: { width: 375, height: 667, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
    large: { width: 440, height: 956, insets: { top: 62, bottom: 34, left: 0, right: 0 } },
  },
  // The large one has gestures, and the others the bar with three buttons.
  android: {
    small: { width: 320, height: 568, insets: { top: 24, bottom: 48, left: 0, right: 0 } },
    medium: { width: 360, height: 640, insets: { top: 24, bottom: 48, left: 0, right: 0 } },
    large: { width: 412, height: 915, insets: { top: 48, bottom: 24, left: 0, right: 0 } },
  },
});

const LARGEST_TEXT = Platform.select({ ios: 3.571, android: 2 });

export const phone = (model, fontScale) => ({
  ...MODELS[model],
  fontScale,
  name: `${model} at ${Math.round(fontScale * 100)}%`,
});

// In this order the safe area changes only once, which is the costly change.
export const PHONES = [
  phone("small", 1),
  phone("small", LARGEST_TEXT),
  phone("large", LARGEST_TEXT),
  phone("large", 1),
];

export async function moveTo({ width, height, fontScale }) {
  const window = { width, height, fontScale, scale: 2 };
  await act(async () => Dimensions.set({ window, screen: window }));
}

const safeArea = jest.requireMock("react-native-safe-area-context");

safeArea.SafeAreaProvider = function PhoneSafeArea({ children }) {
  const { width } = useWindowDimensions();
  const { insets } = Object.values(MODELS).find((model) => model.width === width);
  return <safeArea.SafeAreaInsetsContext value={insets}>{children}</safeArea.SafeAreaInsetsContext>;
};
