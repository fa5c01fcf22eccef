import { View } from "react-native";
import { Hint } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { FewTags } from "@/components/inputs/TagChips";
import { techniques } from "@/entities/exercise/technique";
import { useCellStyle } from "@/hooks/useCellStyle";
import { Question } from "./Question";
import { UseChip } from "./UseChip";
import { useField } from "./useField";
import { useNameField } from "./useNameField";
import { useOfferedTags } from "./useOfferedTags";

// The built-in techniques and the user's own strategies, in one grid.
export function TechniqueField({ entry }) {
  const strategies = useOfferedTags("strategies");
  const [uses] = useField("strategies");
  const name = useNameField("strategies", entry);
  const cell = useCellStyle(136);
  const chips = (field, items) =>
    items.map((item) => (
      <View key={item.id} className="max-w-full" style={cell}>
        <UseChip field={field} id={item.id} name={item.name} />
      </View>
    ));

  return (
    <View className="gap-2">
      <View>
        <Question field="strategies" />
        <Hint>Tap what you used. Tap again if it helped.</Hint>
      </View>
      <FewTags kind="strategies" tags={strategies} selectedIds={Object.keys(uses)}>
        {(shown, search) => (
          <ChipRow>
            {chips("techniques", techniques)}
            {chips("strategies", shown)}
            <View className="max-w-full items-start justify-center" style={cell}>
              {name.button(search)}
            </View>
          </ChipRow>
        )}
      </FewTags>
      {name.field}
    </View>
  );
}
