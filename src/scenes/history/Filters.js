import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { Card } from "@/components/base/Card";
import { LiveText } from "@/components/base/LiveText";
import { Heading } from "@/components/base/Text";
import { TagChips } from "@/components/inputs/TagChips";
import { MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";
import { toggleId } from "@/entities/list";

function Bound({ label, value, lowest, highest, onChange }) {
  const stepper = (name, icon, next) => (
    <Button
      aria-label={`${name} ${label.toLowerCase()} intensity`}
      icon={icon}
      variant="outline"
      disabled={next < lowest || next > highest}
      onPress={() => onChange(next)}
    />
  );
  return (
    <View className="flex-row items-center gap-2">
      {stepper("Decrease", "minus", value - 1)}
      {stepper("Increase", "plus", value + 1)}
      <LiveText className="flex-1 pl-1">{`${label}: ${value}`}</LiveText>
    </View>
  );
}

export function Filters({ triggers, filter, onChange }) {
  const { triggerIds, minIntensity, maxIntensity } = filter;
  return (
    <Card>
      <Heading>Any of these triggers</Heading>
      <TagChips
        kind="triggers"
        tags={triggers}
        selectedIds={triggerIds}
        onToggle={(id) => onChange({ ...filter, triggerIds: toggleId(triggerIds, id) })}
      />
      <Heading>Intensity</Heading>
      <Bound
        label="Lowest"
        value={minIntensity}
        lowest={MIN_LEVEL}
        highest={maxIntensity}
        onChange={(level) => onChange({ ...filter, minIntensity: level })}
      />
      <Bound
        label="Highest"
        value={maxIntensity}
        lowest={minIntensity}
        highest={MAX_LEVEL}
        onChange={(level) => onChange({ ...filter, maxIntensity: level })}
      />
    </Card>
  );
}
