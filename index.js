import { registerRootComponent } from "expo";
import { enableScreens } from "react-native-screens";
import "./global.css";
import { App } from "./App";

// Already on for phones. On web it takes the tabs that are not showing out of the layout and the focus order.
enableScreens();

registerRootComponent(App);
