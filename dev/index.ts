import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createApp } from "@/app/createApp";

import type * as browser from "./browserDependencies";
import type * as device from "./deviceDependencies";

// Each module imports packages that fail to load on the other's platform.
const { createDependencies } =
  Platform.OS === "web"
    ? (require("./browserDependencies") as typeof browser)
    : (require("./deviceDependencies") as typeof device);

const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? "8080";

registerRootComponent(createApp(createDependencies(apiPort)));
