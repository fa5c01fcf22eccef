import { Button } from "@/components/base/Button";
import { Heading } from "@/components/base/Text";
import { TAG_KINDS } from "@/entities/episode/tag";
import { FieldRow } from "./FieldRow";

// The first line of a field of tags, with the button that adds one.
export function TagHeading({ kind, title = TAG_KINDS[kind].title, addLabel = "+ Custom", onAdd }) {
  const { noun } = TAG_KINDS[kind];
  const addButton = (
    <Button
      testID={`add-${noun}`}
      label={addLabel}
      accessibilityHint={`Adds a ${noun}`}
      variant="text"
      isSmall
      onPress={onAdd}
    />
  );
  return (
    <FieldRow button={addButton}>
      <Heading size="body">{title}</Heading>
    </FieldRow>
  );
}
