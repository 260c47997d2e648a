import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";

import type { DeviceInfo } from "./DeviceInfo";

export const expoDeviceInfo: DeviceInfo = {
  getLocale: () => getLocales()[0].languageTag,
  getFirstWeekday: () => getCalendars()[0].firstWeekday,
  getAppVersion: () => Constants.expoConfig?.version ?? "",
};
