import { useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";
import { changeRoutes } from "@/services/changeRoutes";
import { prepareExercise } from "@/stores/exercise";

const LEADS_TO_PLAYER = [Routes.sos, Routes.done];

// A function that opens the player on a technique, in the place of the sheet and of Done.
export function useStartExercise() {
  const navigation = useNavigation();
  return (techniqueId) => {
    prepareExercise(techniqueId);
    changeRoutes(navigation, (routes) => [
      ...routes.filter(({ name }) => !LEADS_TO_PLAYER.includes(name)),
      { name: Routes.player },
    ]);
  };
}
