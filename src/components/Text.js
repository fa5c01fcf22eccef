import { Text as NativeText } from "react-native";
import { useTheme } from "@/hooks/useTheme";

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

export function Text({ size = "body", tone = "ink", isStrong = false, className = "", style, ...props }) {
  const { colors, fonts } = useTheme();
  return (
    <NativeText
      className={`min-w-0 max-w-full ${SIZES[size] ?? ""} ${className}`}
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
    style={[{ fontSize, lineHeight: Math.round(fontSize * 1.3) }, style]}
    {...props}
  />
);
