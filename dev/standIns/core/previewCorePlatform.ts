import AsyncStorage from "@react-native-async-storage/async-storage";

import type { CorePlatform } from "@/platform/core/CorePlatform";
import { expoAppLifecycle } from "@/platform/core/expoAppLifecycle";
import { expoDeviceInfo } from "@/platform/core/expoDeviceInfo";
import { expoHaptics } from "@/platform/core/expoHaptics";
import { createExpoNetwork } from "@/platform/core/expoNetwork";
import { secureRandom } from "@/platform/core/secureRandom";

import { browserDatabaseFiles } from "./browserDatabaseFiles";
import { browserSecureStore } from "./browserSecureStore";
import { consoleCrashReporter } from "./consoleCrashReporter";

export const createPreviewCorePlatform = (): CorePlatform => ({
  databases: browserDatabaseFiles,
  secureStore: browserSecureStore,
  preferenceStore: AsyncStorage,
  random: secureRandom,
  network: createExpoNetwork(),
  lifecycle: expoAppLifecycle,
  haptics: expoHaptics,
  crashReporter: consoleCrashReporter,
  device: expoDeviceInfo,
  appearance: {
    setTheme(theme) {
      document.documentElement.style.colorScheme =
        theme === "system" ? "light dark" : theme;
    },
  },
});
