import { Pressable } from "react-native";
import { useScene } from "@/hooks/useScene";
import { guardNextTap } from "@/stores/tapGuard";
import { hideToast } from "@/stores/toast";
import { keyboardProps } from "./keyboardProps";

// `shouldGuardNextTap` is for a control that puts something else under the finger.
export function Touchable({ role = "button", className = "", shouldGuardNextTap = false, onPress, ...props }) {
  const navigation = useScene();
  const hasLeft = () => navigation?.isFocused() === false;

  function pressIfOnScreen(event) {
    // A second tap can already be queued when the first one leaves the screen.
    if (hasLeft()) return;
    if (shouldGuardNextTap) guardNextTap();
    hideToast();
    onPress(event);
    // The next screen is then guarded from its first render, and a browser need not style all of it twice.
    if (hasLeft()) guardNextTap();
  }

  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      onPress={pressIfOnScreen}
      {...keyboardProps(role)}
      {...props}
    />
  );
}
