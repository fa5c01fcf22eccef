import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "./Button";
import { COLUMN } from "./ScrollBody";
import { Heading, Text } from "./Text";

export function HeaderBand({ title, subtitle, hasBack, headerButton }) {
  const navigation = useNavigation();
  return (
    <View className="bg-band" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={`${COLUMN} min-h-16 flex-row items-center gap-3 py-2`}>
        {hasBack && (
          <Button testID="back" aria-label="Back" icon="back" variant="onBand" onPress={() => navigation.goBack()} />
        )}
        <View className="flex-1">
          {title && (
            <Heading level={1} size="header" tone="onBand" maxFontSizeMultiplier={1.3}>
              {title}
            </Heading>
          )}
          {subtitle && (
            <Text size="small" tone="onBandMuted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          )}
        </View>
        {headerButton}
      </View>
    </View>
  );
}
