import { Pressable } from "react-native";

// A week's full-height target. One with no `name` repeats the other chart's, and is for the finger alone.
export const WeekColumn = ({ name, left, width, ...props }) => (
  <Pressable
    role="button"
    aria-label={name}
    aria-hidden={!name}
    style={{ position: "absolute", top: 0, bottom: 0, left, width }}
    {...props}
  />
);
