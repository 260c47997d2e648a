import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { KeyValueStore } from "@/platform/core/KeyValueStore";

const STORAGE_KEY = "preferences";

const preferencesSchema = z.object({
  language: z.enum(["system", "en", "es"]).catch("system"),
  theme: z.enum(["system", "light", "dark"]).catch("system"),
  mediaQuality: z.enum(["low", "standard", "high"]).catch("standard"),
  syncAutomatically: z.boolean().catch(true),
  paperSize: z.enum(["a4", "letter"]).catch("a4"),
});

/** Settings of the device, shared by its users. */
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesManager {
  store: StoreApi<Preferences>;
  load(): Promise<void>;
  update(changes: Partial<Preferences>): Promise<void>;
}

export const createPreferencesManager = (
  storage: KeyValueStore,
): PreferencesManager => {
  const store = createStore(() => preferencesSchema.parse({}));

  return {
    store,
    async load() {
      const json = await storage.getItem(STORAGE_KEY);
      store.setState(preferencesSchema.parse(JSON.parse(json ?? "{}")));
    },
    async update(changes) {
      store.setState(changes);
      await storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
  };
};
