import { View } from "react-native";
import { Card } from "@/components/base/Card";
import { FixedText, Heading, Hint } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { TagChips } from "@/components/inputs/TagChips";
import { LEVELS, MAX_LEVEL, MIN_LEVEL } from "@/entities/episode/intensity";
import { toggleId } from "@/entities/list";

// One end of the range. Every level inside the range is tinted.
const Bound = ({ label, testIDPrefix, value, filter, onChange }) => (
  <View>
    <Hint>{label}</Hint>
    <View role="radiogroup" aria-label={`Intensity, ${label.toLowerCase()}`} className="-mx-1 flex-row">
      {LEVELS.map((level) => {
        const isInside = level >= filter.minIntensity && level <= filter.maxIntensity;
        return (
          <Touchable
            key={level}
            role="radio"
            testID={`${testIDPrefix}-${level}`}
            aria-label={`${label} ${level}`}
            aria-checked={level === value}
            className="h-14 flex-1 px-[1px] py-1.5"
            onPress={() => onChange(level)}
          >
            <View
              className={`flex-1 items-center justify-center rounded-bar ${(level === value && "bg-action") || (isInside ? "bg-tint" : "bg-page")}`}
            >
              <FixedText fontSize={16} tone={level === value ? "onAction" : "ink"}>
                {level}
              </FixedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  </View>
);

export function Filters({ triggers, filter, onChange }) {
  const { triggerIds, minIntensity, maxIntensity } = filter;
  const setRange = (lowest, highest) => onChange({ ...filter, minIntensity: lowest, maxIntensity: highest });
  return (
    <Card title="Triggers">
      <TagChips
        kind="triggers"
        tags={triggers}
        selectedIds={triggerIds}
        onToggle={(id) => onChange({ ...filter, triggerIds: toggleId(triggerIds, id) })}
      />
      <View>
        <Heading size="question">{`Intensity ${minIntensity}–${maxIntensity}`}</Heading>
        <Bound
          label="At least"
          testIDPrefix="lowest"
          value={minIntensity}
          filter={filter}
          onChange={(level) => setRange(level, level > maxIntensity ? MAX_LEVEL : maxIntensity)}
        />
        <Bound
          label="At most"
          testIDPrefix="highest"
          value={maxIntensity}
          filter={filter}
          onChange={(level) => setRange(level < minIntensity ? MIN_LEVEL : minIntensity, level)}
        />
      </View>
    </Card>
  );
}
