import { Children } from "react";
import { View } from "react-native";
import { CARD } from "./Card";
import { Icon } from "./Icon";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

// A card of rows, with a line between each two.
export const RowCard = ({ children, ...props }) => (
  <View className={`${CARD} px-4`} {...props}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} className={`border-line ${index > 0 ? "border-t" : "border-t-0"}`}>
        {row}
      </View>
    ))}
  </View>
);

export const RowLabel = ({ label, hint, className = "shrink" }) => (
  <View className={`max-w-full ${className}`}>
    <Text>{label}</Text>
    {hint && <Hint>{hint}</Hint>}
  </View>
);

// A label with its control beside it, or under it where large text leaves no room.
export const OptionRow = ({ children, ...label }) => (
  <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-2 py-0.5">
    <RowLabel {...label} />
    {children}
  </View>
);

// A row that opens a page, or with `isExpanded` set, one that unfolds. `value` is a word or two about what it holds.
export const LinkRow = ({ label, value, isExpanded, ...props }) => (
  <Touchable
    aria-label={[label, value].filter(Boolean).join(", ")}
    aria-expanded={isExpanded}
    className="min-h-14 flex-row items-center gap-2 py-1.5"
    {...props}
  >
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
      <RowLabel label={label} />
      {Boolean(value) && (
        <Text size="compact" tone="muted" className="shrink">
          {value}
        </Text>
      )}
    </View>
    <Icon name={{ true: "up", false: "down" }[isExpanded] ?? "forward"} tone="muted" size={18} />
  </Touchable>
);
