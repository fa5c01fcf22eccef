import { Text } from "@/components/base/Text";

// Each line runs its own way.
export const NoteText = (props) => <Text selectable style={{ unicodeBidi: "plaintext" }} {...props} />;
