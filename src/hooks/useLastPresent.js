import { useState } from "react";

// Goes on giving a value after it has been cleared, for a screen that is still fading away.
export function useLastPresent(value) {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  return value ?? last;
}
