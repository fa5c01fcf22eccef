import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  filled: { frame: "border-action bg-action", tone: "onAction" },
  outline: { frame: "border-outline bg-card", tone: "action" },
  text: { frame: "border-transparent bg-transparent", tone: "action" },
  caution: { frame: "border-caution bg-transparent", tone: "caution" },
  cautionText: { frame: "border-transparent bg-transparent", tone: "caution" },
  onBand: { frame: "border-pill bg-transparent", tone: "onBand" },
};

// `isLarge` is for the SOS path, where the hand is shaking. While `isBusy` it shows `busyLabel` and takes no taps.
// `isPinned` is for one that cannot scroll away, whose text then grows only a little.
export function Button({
  label,
  busyLabel,
  isBusy,
  icon,
  variant = "filled",
  isLarge,
  isSmall,
  isPinned,
  className = "",
  ...props
}) {
  const { frame, tone } = VARIANTS[variant];
  const size = (isLarge && "min-h-14 min-w-14") || (isSmall ? "min-h-11 min-w-11" : "min-h-12 min-w-12");
  const padding = (!label && "px-0") || (isPinned ? "px-2" : "px-3");
  return (
    <Touchable
      aria-label={label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card border py-1 ${size} ${padding} ${frame} ${props.disabled && !isBusy ? "opacity-40" : "opacity-100"} ${className}`}
      {...props}
      {...(isBusy && { "aria-label": busyLabel, "aria-busy": true, disabled: true })}
    >
      {icon && <Icon name={icon} tone={tone} size={label ? 20 : 24} />}
      {label && (
        <Text
          size={(isPinned && "pinned") || (isSmall ? "compact" : "body")}
          isStrong
          tone={tone}
          className="shrink text-center"
        >
          {isBusy ? busyLabel : label}
        </Text>
      )}
    </Touchable>
  );
}
