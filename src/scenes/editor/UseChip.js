import { Chip } from "@/components/inputs/Chip";
import { withNextUse } from "@/entities/episode/draft";
import { useForm, useFormValue } from "./useField";

const LOOKS = { used: "on", helped: "filled" };

// A technique or a strategy, by `field`. A tap moves it on: not used, used, helped.
export function UseChip({ field, id, name, ...props }) {
  const { change } = useForm();
  const use = useFormValue((form) => form.draft[field][id]);
  return (
    <Chip
      testID={`use-${id}`}
      label={name}
      badge={use}
      aria-label={`${name}, ${use ?? "not used"}`}
      look={LOOKS[use] ?? "off"}
      onPress={() => change((draft) => withNextUse(draft, field, id))}
      {...props}
    />
  );
}
