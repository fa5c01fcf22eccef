import { useEffect, useState } from "react";
import { Screen } from "@/components/Screen";
import { closeScreens } from "@/services/closeScreens";
import { watchLeaving } from "@/services/presence";
import { flushAutosave, loadForm, releaseForm, useForms } from "@/stores/drafts";
import { Form } from "./Form";

// There is no form, and so no Save, until the episode or its draft has been read.
export function Editor({ navigation, route }) {
  const { id } = route.params;
  const isLoaded = useForms((forms) => id in forms);
  const [loadError, setLoadError] = useState(null);

  useEffect(() => {
    if (isLoaded) return;
    // A row can be tapped just before its list learns that it is gone.
    const closeIfGone = (wasFound) => wasFound || closeScreens(navigation, ({ key }) => key === route.key);
    loadForm(id).then(closeIfGone, setLoadError);
  }, [id, isLoaded, navigation, route.key]);
  useEffect(() => () => releaseForm(id), [id]);
  useEffect(() => watchLeaving(() => flushAutosave(id)), [id]);

  if (loadError) throw loadError;
  return isLoaded ? <Form id={id} /> : <Screen hasBack />;
}
