import { useEffect, useState } from "react";
import { View } from "react-native";
import { watchLeaving, watchReturn } from "@/services/presence";

// iOS takes the app switcher's picture after the app has become inactive.
export function PrivacyCover() {
  const [isAway, setIsAway] = useState(false);
  useEffect(() => watchLeaving(() => setIsAway(true)), []);
  useEffect(() => watchReturn(() => setIsAway(false)), []);
  return isAway && <View testID="privacy-cover" className="absolute inset-0 bg-band" />;
}
