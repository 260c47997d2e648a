import { createPreferencesManager } from "@/session/preferences";

import { createTestCorePlatform } from "../support/testCorePlatform";

test("syncs automatically by default", async () => {
  const preferences = createPreferencesManager(
    createTestCorePlatform().preferenceStore,
  );

  await preferences.load();

  expect(preferences.store.getState().syncAutomatically).toBe(true);
});

test("a change survives a restart", async () => {
  const { preferenceStore } = createTestCorePlatform();
  await createPreferencesManager(preferenceStore).update({ theme: "dark" });

  const preferences = createPreferencesManager(preferenceStore);
  await preferences.load();

  expect(preferences.store.getState().theme).toBe("dark");
});

test("an unknown stored value takes its default and the others stay", async () => {
  const { preferenceStore } = createTestCorePlatform();
  await preferenceStore.setItem(
    "preferences",
    '{"theme":"sepia","language":"es"}',
  );

  const preferences = createPreferencesManager(preferenceStore);
  await preferences.load();

  expect(preferences.store.getState()).toMatchObject({
    theme: "system",
    language: "es",
  });
});
