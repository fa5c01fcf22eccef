import { TextField } from "./TextField";

// Grows with its text, unless it is given a `height` to scroll within.
export const TextArea = ({ minHeight, height, ...props }) => (
  <TextField multiline scrollEnabled={Boolean(height)} spellCheck={!height} style={{ minHeight, height }} {...props} />
);
