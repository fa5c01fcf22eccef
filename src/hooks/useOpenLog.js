import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";

// A function that leaves this screen for a log of some exercises. A new log that is open beneath takes them.
export function useOpenLog() {
  const navigation = useNavigation();
  return (exercises) => {
    const editor = navigation.getState().routes.findLast(({ name }) => name === Routes.editor);
    if (editor && !editor.params?.isEdit) navigation.popTo(Routes.editor, { exercises }, { merge: true });
    else navigation.replace(Routes.editor, { exercises });
  };
}
