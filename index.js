import { registerRootComponent } from "expo";
import "./global.css";
import { App } from "./App";

registerRootComponent(App);
