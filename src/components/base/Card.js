import { View } from "react-native";
import { Icon } from "./Icon";
import { Heading, Hint } from "./Text";
import { Touchable } from "./Touchable";

export const CARD = "rounded-card border border-line bg-card";

export function Section({ title, hint, children, className = "", ...props }) {
  return (
    <View className={`gap-3 ${className}`} {...props}>
      {title && (
        <View>
          <Heading size="question">{title}</Heading>
          {hint && <Hint>{hint}</Hint>}
        </View>
      )}
      {children}
    </View>
  );
}

export const Card = (props) => <Section className={`${CARD} p-4`} {...props} />;

// A card that leads somewhere.
export function CardLink({ leading, trailing, children, ...props }) {
  return (
    <Touchable className={`${CARD} min-h-16 flex-row items-center gap-3 px-4 py-3`} {...props}>
      {leading}
      <View className="flex-1">{children}</View>
      {trailing}
    </Touchable>
  );
}

export const IconTile = ({ name }) => (
  <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
    <Icon name={name} tone="action" size={22} />
  </View>
);
