import DateTimePicker from "@react-native-community/datetimepicker";
import { useMemo } from "react";
import { useTheme } from "@/hooks/useTheme";
import { fromPickerDate, PICKER_ZONE, toPickerDate } from "./pickerDates";

// iOS's own compact picker. Android and web have their twins.
export function WallTimePicker({ value, onChange }) {
  const { colors, scheme } = useTheme();
  // A new Date at each render would snap an open picker back.
  const date = useMemo(() => toPickerDate(value), [value]);
  return (
    <DateTimePicker
      testID="occurred-at"
      accessibilityLabel="Date and time"
      mode="datetime"
      display="compact"
      timeZoneName={PICKER_ZONE}
      value={date}
      themeVariant={scheme}
      accentColor={colors.action}
      style={{ alignSelf: "flex-start", minHeight: 44 }}
      onValueChange={(_event, chosen) => onChange(fromPickerDate(chosen))}
    />
  );
}
