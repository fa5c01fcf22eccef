// The phones' picker draws nothing in a browser.
import { useTheme } from "@/hooks/useTheme";

export function WallTimePicker({ value, onChange }) {
  const { fonts, scheme } = useTheme();
  return (
    <input
      data-testid="occurred-at"
      aria-label="Date and time"
      type="datetime-local"
      autoComplete="off"
      // Without a maximum the year takes six digits.
      max="9999-12-31T23:59"
      className="box-border min-h-12 w-full min-w-0 rounded-control border border-solid border-outline bg-card px-3 text-[17px] text-ink"
      style={{ ...fonts.regular, colorScheme: scheme }}
      value={value}
      onChange={(event) => onChange(event.target.value.slice(0, 16))}
    />
  );
}
