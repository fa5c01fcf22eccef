export { NavigationBar as SystemNavigationBar } from "expo-navigation-bar";
