import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { changeRoutes } from "@/services/changeRoutes";

// Closes this screen once `shouldClose` is true. Going back instead could close an SOS sheet opened meanwhile.
export function useClose(shouldClose) {
  const navigation = useNavigation();
  const { key } = useRoute();
  useEffect(() => {
    if (!shouldClose) return;
    changeRoutes(navigation, (routes) => routes.filter((route) => route.key !== key));
  }, [shouldClose, navigation, key]);
}
