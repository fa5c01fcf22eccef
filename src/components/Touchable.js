import { NavigationContext } from "@react-navigation/native";
import { useContext } from "react";
import { Pressable } from "react-native";
import { keyboardProps } from "./keyboardProps";

export function Touchable({ role = "button", className = "", onPress, ...props }) {
  const navigation = useContext(NavigationContext);
  // A second tap can already be queued when the first one leaves the screen.
  const pressIfOnScreen = (event) => navigation?.isFocused() !== false && onPress(event);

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
