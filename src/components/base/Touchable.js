import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { Pressable } from "react-native";
import { guardNextTap } from "@/stores/tapGuard";
import { hideToast } from "@/stores/toast";
import { keyboardProps } from "./keyboardProps";

// `shouldGuardNextTap` is for a control that puts something else under the finger.
export function Touchable({ role = "button", className = "", shouldGuardNextTap = false, onPress, ...props }) {
  // A dialog has none, since it lies outside the navigator.
  const navigation = useContext(NavigationContext);

  function pressIfOnScreen(event) {
    // A second tap can already be queued when the first one leaves the screen.
    if (navigation?.isFocused() === false) return;
    if (shouldGuardNextTap) guardNextTap();
    hideToast();
    onPress(event);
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
