import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";
import { changeRoutes } from "@/services/changeRoutes";

// A function that leaves this screen for the log of a visit. A new log that is open beneath takes it, and the screens
// over that log close. A break is the exception: it goes on beneath the log.
export function useOpenLog() {
  const navigation = useNavigation();
  return (visit) =>
    changeRoutes(navigation, (routes) => {
      const beneath = routes.slice(0, -1);
      const logIndex = beneath.findLastIndex(({ name }) => name === Routes.editor);
      const log = beneath[logIndex];
      if (!log || log.params?.isEdit) return [...beneath, { name: Routes.editor, params: { visit } }];
      const kept = beneath.filter(({ name }, index) => index < logIndex || name === Routes.break);
      return [...kept, { ...log, params: { ...log.params, visit } }];
    });
}
