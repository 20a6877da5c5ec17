import "@/theme/global.css";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/screens/App";
import { start } from "@/state/startup";

void preventAutoHideAsync();
void start();
registerRootComponent(App);
