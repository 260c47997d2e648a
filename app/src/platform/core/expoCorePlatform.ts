import "react-native-get-random-values";

import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import { consoleErrorLog } from "./consoleErrorLog";
import type { CorePlatform } from "./CorePlatform";
import { createCrashlyticsReporter } from "./crashlyticsReporter";
import { expoAppLifecycle } from "./expoAppLifecycle";
import { expoDatabaseFiles } from "./expoDatabaseFiles";
import { expoDeviceInfo } from "./expoDeviceInfo";
import { expoHaptics } from "./expoHaptics";
import { createExpoNetwork } from "./expoNetwork";
import { expoSecureStore } from "./expoSecureStore";
import { expoSystemAppearance } from "./expoSystemAppearance";
import { secureRandom } from "./secureRandom";

export const createExpoCorePlatform = (): CorePlatform => ({
  databases: expoDatabaseFiles,
  secureStore: expoSecureStore,
  preferenceStore: AsyncStorage,
  random: secureRandom,
  network: createExpoNetwork(),
  lifecycle: expoAppLifecycle,
  haptics: expoHaptics,
  crashReporter: createCrashlyticsReporter(
    Constants.expoConfig?.extra?.hasFirebase === true,
  ),
  errorLog: consoleErrorLog,
  device: expoDeviceInfo,
  appearance: expoSystemAppearance,
});
