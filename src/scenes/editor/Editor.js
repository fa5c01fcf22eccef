import { useEffect, useState } from "react";
import { Screen } from "@/components/Screen";
import { watchLeaving } from "@/services/presence";
import { flushAutosave, loadForm, releaseForm, useForms } from "@/stores/drafts";
import { Form } from "./Form";

// There is no form, and so no Save, until the episode or its draft has been read.
export function Editor({ route }) {
  const { id } = route.params;
  const isLoaded = useForms((forms) => id in forms);
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    if (!isLoaded) loadForm(id).catch(setLoadError);
  }, [id, isLoaded]);
  useEffect(() => () => releaseForm(id), [id]);
  useEffect(() => watchLeaving(() => flushAutosave(id)), [id]);

  if (loadError) throw loadError;
  return isLoaded ? <Form id={id} /> : <Screen hasBack />;
}
