import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";
import { changeRoutes } from "@/services/changeRoutes";
import { takeBreak } from "@/stores/break";
import { withoutSheetAndDone } from "./useStartExercise";

// A function that opens the break, in the place of the sheet and of Done. One that is already open comes to the front.
export function useTakeBreak() {
  const navigation = useNavigation();
  return () => {
    changeRoutes(navigation, (routes) => {
      const open = routes.find(({ name }) => name === Routes.break);
      return [...withoutSheetAndDone(routes).filter((route) => route !== open), open ?? { name: Routes.break }];
    });
    takeBreak();
  };
}
