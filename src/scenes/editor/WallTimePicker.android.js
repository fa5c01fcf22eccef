import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Button } from "@/components/base/Button";
import { ChipRow } from "@/components/inputs/Chip";
import { fromPickerDate, PICKER_ZONE, toPickerDate } from "./pickerDates";

// The dialogs are opened by a call and not by rendering, so a render of the form cannot reset them.
export function WallTimePicker({ value, onChange }) {
  const open = (mode) =>
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(value),
      timeZoneName: PICKER_ZONE,
      onValueChange: (_event, chosen) => onChange(fromPickerDate(chosen)),
    });

  return (
    <ChipRow testID="occurred-at">
      <Button label="Change date" variant="outline" className="grow" onPress={() => open("date")} />
      <Button label="Change time" variant="outline" className="grow" onPress={() => open("time")} />
    </ChipRow>
  );
}
