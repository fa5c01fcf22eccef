import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Icon } from "@/components/base/Icon";
import { Problem } from "@/components/base/Problem";
import { TapGuard } from "@/components/base/TapGuard";
import { Hint, Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { IntensityChip } from "@/components/records/IntensityChip";

export const nameOffer = ({ intensity, title, lines }) =>
  [intensity && `Intensity ${intensity}`, title, ...lines].filter(Boolean).join(", ");

// A quiet row for something unfinished. `removal` has the props of the button that takes it away.
export const OfferRow = ({ testID, offer, icon, onOpen, removal, failure }) => (
  <>
    <View className="flex-row items-center rounded-card bg-tint pr-1">
      <Touchable
        testID={testID}
        aria-label={nameOffer(offer)}
        className="min-h-16 flex-1 flex-row items-center gap-3 py-2 pl-4"
        onPress={onOpen}
      >
        <View className="w-10 items-center">
          {offer.intensity ? <IntensityChip level={offer.intensity} /> : <Icon name={icon} tone="action" size={22} />}
        </View>
        <View className="flex-1">
          <Text>{offer.title}</Text>
          {offer.lines.map((line) => (
            <Hint key={line}>{line}</Hint>
          ))}
        </View>
      </Touchable>
      <TapGuard stops="lateTaps">
        <Button variant="text" {...removal} />
      </TapGuard>
    </View>
    <Problem message={failure} />
  </>
);
