import { CommonActions, useNavigation } from "@react-navigation/native";
import { Routes } from "@/routes";
import { prepareExercise } from "@/stores/exercise";

const LEADS_TO_PLAYER = [Routes.sos, Routes.done];

// A function that opens the player on a technique, in the place of the sheet and of Done.
export function useStartExercise() {
  const navigation = useNavigation();
  return (techniqueId) => {
    prepareExercise(techniqueId);
    navigation.dispatch((state) => {
      const routes = [...state.routes.filter(({ name }) => !LEADS_TO_PLAYER.includes(name)), { name: Routes.player }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
