import { useIsFocused, useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { FixedText } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Routes } from "@/routes";

// How much room content leaves below itself, so that its end scrolls clear of the floating button.
export const SOS_CLEARANCE = 96;

const SHADOW = { boxShadow: "0 3px 10px rgba(0, 0, 0, 0.28)" };

export function SosButton() {
  const navigation = useNavigation();
  // Screens stay mounted beneath each other, and there should be one SOS.
  const isFocused = useIsFocused();
  return (
    <View className="h-16 w-16">
      {isFocused && (
        <Touchable
          testID="sos"
          aria-label="SOS"
          accessibilityHint="Opens the calming exercises"
          className="h-16 w-16 items-center justify-center rounded-full bg-warm"
          style={SHADOW}
          hitSlop={8}
          onPress={() => navigation.navigate(Routes.sos)}
        >
          <FixedText fontSize={20} tone="onWarm">
            SOS
          </FixedText>
        </Touchable>
      )}
    </View>
  );
}
