import { CommonActions } from "@react-navigation/native";

// Closes just these screens. After a write, going back could close an SOS sheet that was opened meanwhile.
export const closeScreens = (navigation, shouldClose) =>
  navigation.dispatch((state) => {
    const routes = state.routes.filter((route) => !shouldClose(route));
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
