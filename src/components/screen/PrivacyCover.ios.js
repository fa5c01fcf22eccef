import { useEffect, useState } from "react";
import { View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { watchLeaving, watchReturn } from "@/services/presence";

// iOS takes the app switcher's picture after the app has become inactive.
export function PrivacyCover() {
  const [isAway, setIsAway] = useState(false);
  useEffect(
    () =>
      watchLeaving(() => {
        // The keyboard lies above every view, and its suggestions come from what was typed.
        KeyboardController.dismiss({ animated: false });
        setIsAway(true);
      }),
    [],
  );
  useEffect(() => watchReturn(() => setIsAway(false)), []);
  return isAway && <View testID="privacy-cover" className="absolute inset-0 bg-band" />;
}
