import { useEffect, useState } from "react";
import { afterPaint } from "@/services/afterPaint";

// Holds its children back until the screen's first frame is up.
export function AfterFirstPaint({ children }) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => afterPaint(() => setIsPainted(true)), []);
  return isPainted && children;
}
