import { createContext, useContext } from "react";

// The present screen's `navigation`, and null for the screens that come before the navigator.
// React Navigation's own context would do, but reaching it runs the whole library before the first frame.
export const SceneContext = createContext(null);

export const useScene = () => useContext(SceneContext);
