import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

// Stands between a screen and every way out of it: a button, a swipe or Android's back.
// When `shouldHold(action)` is true the screen stays, and `onHeld(leave)` decides what happens instead.
export function useLeaveGuard(shouldHold, onHeld) {
  const navigation = useNavigation();

  const decide = useEffectEvent((event) => {
    if (!shouldHold(event.data.action)) return;
    event.preventDefault();
    onHeld(() => navigation.dispatch(event.data.action));
  });

  useEffect(() => navigation.addListener("beforeRemove", (event) => decide(event)), [navigation]);
}
