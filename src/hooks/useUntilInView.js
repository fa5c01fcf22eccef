import { useNavigation } from "@react-navigation/native";

// Gives a function that resolves once no exercise lies over this screen. Whatever asks a question or opens a system
// sheet after a wait calls it first, because the user may have pressed SOS meanwhile.
export function useUntilInView() {
  const navigation = useNavigation();
  return async () => {
    if (navigation.isFocused()) return;
    await new Promise((resolve) => {
      const stop = navigation.addListener("focus", () => resolve(stop()));
    });
  };
}
