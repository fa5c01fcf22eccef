import { registerRootComponent } from "expo";
import "./global.css";
import { openDatabase } from "@/stores/database";
import { App } from "./App";

// SQLite works on another thread, so the file opens while the first screen is drawn.
openDatabase();
registerRootComponent(App);
