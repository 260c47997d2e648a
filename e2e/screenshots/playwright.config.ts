import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig(baseConfig, {
  testDir: ".",
  testMatch: "captureScenes.ts",
  globalSetup: "../support/globalSetup.ts",
  timeout: 600_000,
  use: { locale: process.env.SCREENSHOT_LOCALE ?? "en-GB" },
});
