import { defineConfig } from "@playwright/test";

import { findChromium } from "./e2e/support/findChromium";
import { viewports } from "./e2e/support/viewports";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.ts",
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    actionTimeout: 20_000,
    locale: "en-GB",
    viewport: viewports.tablet,
    permissions: ["camera", "microphone", "local-network-access"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
});
