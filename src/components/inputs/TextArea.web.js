import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { useTheme } from "@/hooks/useTheme";
import { afterPaint } from "@/services/afterPaint";
import { fieldFrame } from "./TextField";

const LARGE_PASTE = 20_000;
const PAUSE_MS = 100;
const LONGEST_WAIT_MS = 1000;

// Anything that could act on the text comes after one of these.
const BEFORE_ACTING = ["click", "focusout", "visibilitychange"];
// A keystroke fires these before its paint. No ancestor handles them, but React would ask each one.
// "keyup" still passes, since buttons and dialogs wait for it on the document.
const KEPT_FROM_REACT = ["keydown", "keypress", "textInput", "input", "selectionchange"];

// Grows with its text, unless it is given a `height` to scroll within.
// The browser paints a keystroke first, and React hears of it at the next pause in the typing.
export function TextArea({ testID, label, placeholder, value, hasProblem, minHeight, height, onChangeText }) {
  const { fonts } = useTheme();
  const field = useRef(null);
  // `value` as the field holds it, which is with plain line ends.
  const known = useRef("");

  const report = useEffectEvent(() => {
    if (field.current && field.current.value !== known.current) onChangeText(field.current.value);
  });

  useLayoutEffect(() => {
    if (field.current.value !== value) field.current.value = value;
    known.current = field.current.value;
  }, [value]);

  // From the moment when the field can be typed in.
  useLayoutEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const node = field.current;
    for (const type of BEFORE_ACTING) window.addEventListener(type, () => report(), options);
    for (const type of KEPT_FROM_REACT) window.addEventListener(type, takeIfOwn, options);
    node.addEventListener("paste", takeLargePaste, options);

    function takeIfOwn(event) {
      if (event.target !== node) return;
      event.stopPropagation();
      if (event.type === "input") reportAtNextPause(event);
    }

    let [pause, reportedAt] = [null, 0];
    function reportAtNextPause({ timeStamp }) {
      clearTimeout(pause);
      pause = setTimeout(() => report(), PAUSE_MS);
      if (timeStamp - reportedAt < LONGEST_WAIT_MS) return;
      // In steady typing, this is when the next key is furthest off.
      afterPaint(() => report());
      reportedAt = timeStamp;
    }

    // A browser pastes line by line, which takes seconds for thousands of them.
    function takeLargePaste(event) {
      const text = event.clipboardData.getData("text");
      if (text.length < LARGE_PASTE) return;
      event.preventDefault();
      Object.assign(node, { dir: "ltr" }).setRangeText(text);
      report();
    }
    return () => listening.abort();
  }, []);

  return (
    <textarea
      ref={field}
      data-testid={testID}
      aria-label={label}
      aria-invalid={hasProblem}
      autoComplete="off"
      // Even while hidden, it is restyled at each keystroke.
      placeholder={value ? undefined : placeholder}
      // Working out each line's direction would freeze the page for many seconds on a huge text.
      dir={height ? "ltr" : "auto"}
      spellCheck={!height}
      className={`resize-none border-solid placeholder:text-muted ${fieldFrame(hasProblem)}`}
      style={{ ...fonts.regular, minHeight, height }}
    />
  );
}
