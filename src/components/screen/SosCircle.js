import { FixedText } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";

const SHADOW = { boxShadow: "0 3px 10px rgba(0, 0, 0, 0.28)" };

export const SosCircle = ({ onPress }) => (
  <Touchable
    testID="sos"
    aria-label="SOS"
    accessibilityHint="Opens the calming exercises"
    className="h-16 w-16 items-center justify-center rounded-full bg-warm"
    style={SHADOW}
    hitSlop={8}
    onPress={onPress}
  >
    <FixedText fontSize={20} tone="onWarm">
      SOS
    </FixedText>
  </Touchable>
);
