// A browser pastes line by line, and freezes for many seconds on thousands of lines.
import { useEffect, useEffectEvent, useRef } from "react";

const LARGE_PASTE = 20_000;

// Gives a ref for a multiline field, which then takes a large paste in one step.
export function useLargePaste(onChangeText) {
  const field = useRef(null);

  const takeIfLarge = useEffectEvent((event) => {
    const text = event.clipboardData.getData("text");
    if (text.length < LARGE_PASTE) return;
    event.preventDefault();
    Object.assign(event.target, { dir: "ltr" }).setRangeText(text);
    onChangeText(event.target.value);
  });

  useEffect(() => {
    field.current.onpaste = (event) => takeIfLarge(event);
  }, []);

  return field;
}
