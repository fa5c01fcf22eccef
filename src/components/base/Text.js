import { Text as NativeText } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { lineHeightOf } from "@/styles/type";

const SIZES = {
  small: "text-small",
  compact: "text-compact",
  body: "text-body",
  lead: "text-lead",
  title: "text-title",
  cue: "text-cue",
  header: "text-header",
  pinned: "text-pinned",
  badge: "text-badge",
  caption: "text-caption",
};

// These stay as they are in a browser, and grow only a little on a phone, because they must fit where they stand.
const PINNED_SIZES = ["cue", "header", "pinned", "caption", "badge"];
const MOST_PINNED_GROWTH = 1.3;

export function Text({ size = "body", tone = "ink", isStrong = false, className = "", style, ...props }) {
  const { colors, fonts } = useTheme();
  return (
    <NativeText
      className={`min-w-0 max-w-full ${SIZES[size] ?? ""} ${className}`}
      maxFontSizeMultiplier={PINNED_SIZES.includes(size) ? MOST_PINNED_GROWTH : undefined}
      style={[isStrong ? fonts.strong : fonts.regular, { color: colors[tone] }, style]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, ...props }) => (
  <Text role="heading" aria-level={level} size="lead" isStrong {...props} />
);

export const Hint = (props) => <Text size="small" tone="muted" {...props} />;

// For text inside a shape of fixed size, which the system's text size must not burst.
export const FixedText = ({ fontSize, style, ...props }) => (
  <Text
    size={null}
    isStrong
    allowFontScaling={false}
    style={[{ fontSize, lineHeight: lineHeightOf(fontSize) }, style]}
    {...props}
  />
);
