import { useNavigation } from "@react-navigation/native";
import { LinkRow } from "@/components/base/Rows";
import { Routes } from "@/routes";

export function SummaryRow({ range, disabled }) {
  const navigation = useNavigation();
  return (
    <LinkRow
      testID="open-summary"
      label="Summary for a counsellor"
      value="PDF"
      disabled={disabled}
      onPress={() => navigation.navigate(Routes.summary, { range })}
    />
  );
}
