import { useIsFocused, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Routes } from "@/routes";
import { SosCircle } from "./SosCircle";

// How much room content leaves below itself, so that its end scrolls clear of the floating button.
export const SOS_CLEARANCE = 96;

export function SosButton() {
  const navigation = useNavigation();
  // Screens stay mounted beneath each other, and there should be one SOS.
  const isFocused = useIsFocused();
  return (
    <View className="h-16 w-16">{isFocused && <SosCircle onPress={() => navigation.navigate(Routes.sos)} />}</View>
  );
}
