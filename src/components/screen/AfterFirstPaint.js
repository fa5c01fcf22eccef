import { useEffect, useState } from "react";

// Holds its children back until the screen's first frame is up.
export function AfterFirstPaint({ children }) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(setIsPainted, 0, true)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isPainted && children;
}
