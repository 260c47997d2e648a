import type { KeyValueStore } from "@/platform/core/KeyValueStore";

const KEY_PREFIX = "secure.";

/** A browser has no keychain, so the preview's secrets are not protected. */
export const browserSecureStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
