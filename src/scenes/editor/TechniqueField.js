import { View } from "react-native";
import { Hint } from "@/components/base/Text";
import { ChipRow } from "@/components/inputs/Chip";
import { FewTags } from "@/components/inputs/TagChips";
import { techniques } from "@/entities/exercise/technique";
import { useCellStyle } from "@/hooks/useCellStyle";
import { TagHeading } from "./TagHeading";
import { UseChip } from "./UseChip";
import { useField } from "./useField";
import { useNameField } from "./useNameField";
import { useOfferedTags } from "./useOfferedTags";

// The built-in techniques and the user's own strategies. The one with `featuredId` stands at the top of the form instead.
export function TechniqueField({ entry, featuredId }) {
  const strategies = useOfferedTags("strategies");
  const [uses] = useField("strategies");
  const name = useNameField("strategies", entry);
  const cell = useCellStyle(136);
  const chip = (field) =>
    function ChipOf({ id, name: label }) {
      return id !== featuredId && <UseChip key={id} field={field} id={id} name={label} style={cell} />;
    };

  return (
    <View className="gap-3 pt-2">
      <View>
        <TagHeading kind="strategies" title="Techniques" addLabel="+ Your own" onAdd={name.open} />
        <Hint className="-mt-2">Tap once if you used it, and again if it helped.</Hint>
      </View>
      <FewTags kind="strategies" tags={strategies} selectedIds={Object.keys(uses)}>
        {(shown) => (
          <ChipRow>
            {techniques.map(chip("techniques"))}
            {shown.map(chip("strategies"))}
            {/* Keeps a last chip that is alone on its line as wide as the others. */}
            <View className="-mb-2 px-2" style={cell} />
          </ChipRow>
        )}
      </FewTags>
      {name.field}
    </View>
  );
}
