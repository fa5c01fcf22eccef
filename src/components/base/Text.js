import { Platform, Text as NativeText } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { lineHeightOf } from "@/styles/type";
import { useGrowthCap } from "./textGrowth";

const SIZES = {
  small: "text-small",
  compact: "text-compact",
  body: "text-body",
  question: "text-question",
  lead: "text-lead",
  title: "text-title",
  cue: "text-cue",
  header: "text-header",
  pinned: "text-pinned",
  caption: "text-caption",
};

// These stay as they are in a browser, and grow only a little on a phone, because they must fit where they stand.
const PINNED_SIZES = ["cue", "header", "pinned", "caption"];
const MOST_PINNED_GROWTH = 1.3;

// Android applies maxFontSizeMultiplier to the letters but not to a set line height, which would leave wide gaps.
// So capped text uses the font's own line height there.
const CAPPED_LINE = Platform.OS === "android" && { lineHeight: null, includeFontPadding: false };

export function Text({
  size = "body",
  tone = "ink",
  isStrong = false,
  className = "",
  style,
  maxFontSizeMultiplier,
  ...props
}) {
  const { colors, fonts } = useTheme();
  const most = maxFontSizeMultiplier ?? (PINNED_SIZES.includes(size) ? MOST_PINNED_GROWTH : undefined);
  const cap = useGrowthCap(most);
  return (
    <NativeText
      className={`min-w-0 max-w-full ${SIZES[size] ?? ""} ${className}`}
      maxFontSizeMultiplier={most ?? cap}
      style={[isStrong ? fonts.strong : fonts.regular, { color: colors[tone] }, cap && CAPPED_LINE, style]}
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
