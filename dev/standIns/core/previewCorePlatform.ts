import AsyncStorage from "@react-native-async-storage/async-storage";

import { consoleErrorLog } from "@/platform/core/consoleErrorLog";
import type { CorePlatform } from "@/platform/core/CorePlatform";
import { expoAppLifecycle } from "@/platform/core/expoAppLifecycle";
import { expoDeviceInfo } from "@/platform/core/expoDeviceInfo";
import { expoHaptics } from "@/platform/core/expoHaptics";
import { createExpoNetwork } from "@/platform/core/expoNetwork";
import { secureRandom } from "@/platform/core/secureRandom";

import { browserDatabaseFiles } from "./browserDatabaseFiles";
import { browserSecureStore } from "./browserSecureStore";
import { consoleCrashReporter } from "./consoleCrashReporter";

/** In a browser, expo-localization numbers the days from Monday, as Intl does. */
const getFirstWeekday = (): number => {
  const { firstDay } = new Intl.Locale(navigator.language).getWeekInfo();
  return (firstDay % 7) + 1;
};

export const createPreviewCorePlatform = (): CorePlatform => ({
  databases: browserDatabaseFiles,
  secureStore: browserSecureStore,
  preferenceStore: AsyncStorage,
  random: secureRandom,
  network: createExpoNetwork(),
  lifecycle: expoAppLifecycle,
  haptics: expoHaptics,
  crashReporter: consoleCrashReporter,
  errorLog: consoleErrorLog,
  device: { ...expoDeviceInfo, getFirstWeekday },
  appearance: {
    setTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === "system" ? "light dark" : theme;
    },
  },
});
