import { Platform, TextInput } from "react-native";
import { useGrowthCap } from "@/components/base/textGrowth";
import { useTheme } from "@/hooks/useTheme";

// On iOS this one prop colours both the cursor and the selection. On Android plugins/withAccent.js sets them.
const caretProps = (colors) => Platform.OS === "ios" && { selectionColor: colors.action };

export function TextField({ label, hasProblem = false, className = "", style, ...props }) {
  const { colors, fonts, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={hasProblem}
      // Nothing typed here belongs in a browser's or a phone's autofill.
      autoComplete="off"
      importantForAutofill="no"
      maxFontSizeMultiplier={useGrowthCap()}
      keyboardAppearance={scheme}
      {...caretProps(colors)}
      placeholderTextColor={colors.muted}
      textAlignVertical={props.multiline ? "top" : "center"}
      className={`min-w-0 rounded-control border bg-card px-3 py-3 text-body text-ink ${hasProblem ? "border-caution" : "border-outline"} ${className}`}
      style={[fonts.regular, style]}
      {...props}
    />
  );
}
