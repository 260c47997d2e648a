import Constants from "expo-constants";
import { getLocales } from "expo-localization";

import type { DeviceInfo } from "./DeviceInfo";

export const expoDeviceInfo: DeviceInfo = {
  getLocale: () => getLocales()[0].languageTag,
  getAppVersion: () => Constants.expoConfig?.version ?? "",
};
