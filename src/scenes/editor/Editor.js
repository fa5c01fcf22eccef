import { useEffect, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";
import { TapGuard } from "@/components/base/TapGuard";
import { Screen } from "@/components/screen/Screen";
import { useClose } from "@/hooks/useClose";
import { createForm } from "@/stores/form";
import { Form } from "./Form";
import { useDraftChoice, useLeaveQuestion } from "./useDialogs";
import { FormContext } from "./useField";

// Opens `{ id }`, an episode, or `{ id, isDraftWanted }`, a draft. With no id it is a new log.
// A `visit` is `{ exercises, breakStarted }`, for a new log or for the one that is already open.
export function Editor({ navigation, route: { params = {} } }) {
  const [form] = useState(() => createForm(params));
  const status = useStore(form, (state) => state.status);
  // There is no form, and so no Save, until the episode or its draft has been read and chosen.
  const hasForm = useStore(form, (state) => state.draft !== undefined) && status !== "choosing";
  const loadError = useStore(form, (state) => state.loadError);

  // A second tap on the sheet, on Done or on another form's Save would land on this form. So once one of those may have
  // covered it, the form ignores taps for a moment as it comes into view.
  const [hasMetSos, setHasMetSos] = useState(Boolean(params.visit));
  useEffect(() => navigation.addListener("blur", () => setHasMetSos(true)), [navigation]);

  useEffect(() => form.start(), [form]);
  useLayoutEffect(() => {
    if (!params.visit || status !== "editing") return;
    form.addVisit(params.visit);
    navigation.setParams({ visit: undefined });
  }, [form, navigation, params.visit, status]);
  useDraftChoice(form, status === "choosing");
  useLeaveQuestion(form);
  useClose(status === "closed");

  if (loadError) throw loadError;
  return (
    <TapGuard stops="tapsOnArrival" isExempt={!hasMetSos} className="flex-1">
      <FormContext value={form}>{hasForm ? <Form /> : <Screen hasBack />}</FormContext>
    </TapGuard>
  );
}
