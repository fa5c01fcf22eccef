import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";

// A function that leaves this screen for the log of a visit. A new log that is open beneath takes it, unless going
// back there would close a break.
export function useOpenLog() {
  const navigation = useNavigation();
  return (visit) => {
    const beneath = navigation
      .getState()
      .routes.slice(0, -1)
      .findLast(({ name }) => name === Routes.editor || name === Routes.break);
    if (beneath?.name === Routes.editor && !beneath.params?.isEdit)
      navigation.popTo(Routes.editor, { visit }, { merge: true });
    else navigation.replace(Routes.editor, { visit });
  };
}
