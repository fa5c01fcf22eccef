import { createContext, useCallback, useContext } from "react";
import { useStore } from "zustand";

export const FormContext = createContext(null);

export const useForm = () => useContext(FormContext);

export const useFormValue = (select) => useStore(useForm(), select);

// Each field subscribes to its own value, so a keystroke renders that field alone.
// The setter takes a value, or a function of the present one.
export function useField(name) {
  const { change } = useForm();
  const value = useFormValue((form) => form.draft[name]);
  const setValue = useCallback(
    (next) => change((draft) => ({ [name]: typeof next === "function" ? next(draft[name]) : next })),
    [change, name],
  );
  return [value, setValue];
}
