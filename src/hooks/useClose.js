import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

// Closes this screen once `shouldClose` is true. Going back instead could close an SOS sheet opened meanwhile.
export function useClose(shouldClose) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!shouldClose) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [shouldClose, navigation, key]);
}
