import { CommonActions } from "@react-navigation/native";

// Replaces the stack's routes with `change(routes)`, and shows the last of them.
export const changeRoutes = (navigation, change) =>
  navigation.dispatch((state) => {
    const routes = change(state.routes);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
