import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

// Stands between a screen and every way out of it: a button, a swipe or Android's back.
// When `shouldHold(action)` is true, the screen goes only if `mayLeave()` resolves to true.
export function useLeaveGuard(shouldHold, mayLeave) {
  const navigation = useNavigation();

  const decide = useEffectEvent(async (event) => {
    if (!shouldHold(event.data.action)) return;
    event.preventDefault();
    if (await mayLeave()) navigation.dispatch(event.data.action);
  });

  useEffect(() => navigation.addListener("beforeRemove", (event) => decide(event)), [navigation]);
}
