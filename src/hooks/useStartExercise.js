import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";
import { changeRoutes } from "@/services/changeRoutes";
import { prepareExercise } from "@/stores/exercise";

export const withoutSheetAndDone = (routes) => routes.filter(({ name }) => name !== Routes.sos && name !== Routes.done);

// A function that opens the player on a technique, in the place of the sheet and of Done.
export function useStartExercise() {
  const navigation = useNavigation();
  return (techniqueId) => {
    prepareExercise(techniqueId);
    changeRoutes(navigation, (routes) => [...withoutSheetAndDone(routes), { name: Routes.player }]);
  };
}
