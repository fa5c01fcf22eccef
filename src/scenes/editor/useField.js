import { useCallback } from "react";
import { changeDraft, useForms } from "@/stores/drafts";

export const useFormValue = (id, select) => useForms((forms) => forms[id] && select(forms[id]));

// Each field subscribes to its own value, so a keystroke renders that field alone.
// The setter takes a value, or a function of the present one.
export function useField(id, name) {
  const value = useFormValue(id, (form) => form.draft[name]);
  const setValue = useCallback(
    (next) => changeDraft(id, (draft) => ({ [name]: typeof next === "function" ? next(draft[name]) : next })),
    [id, name],
  );
  return [value, setValue];
}
