import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStore } from "@/platform/core/KeyValueStore";

const KEY_PREFIX = "secure.";

/** A browser has no keychain, so the preview's secrets are not protected. */
export const browserSecureStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
};
