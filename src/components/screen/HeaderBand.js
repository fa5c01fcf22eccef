import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/base/Button";
import { Heading, Text } from "@/components/base/Text";
import { COLUMN } from "./column";

export function HeaderBand({ title, subtitle, hasBack, headerButton }) {
  const navigation = useNavigation();
  return (
    <View className="bg-band" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={`${COLUMN} min-h-16 flex-row items-center gap-3 py-1`}>
        {hasBack && (
          <Button testID="back" aria-label="Back" icon="back" variant="onBand" onPress={() => navigation.goBack()} />
        )}
        <View className="flex-1">
          {title && (
            <Heading level={1} size="header" tone="onBand">
              {title}
            </Heading>
          )}
          {subtitle && (
            <Text size="caption" tone="onBandMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        {headerButton}
      </View>
    </View>
  );
}
