import {
  type BrowserContextOptions,
  test as baseTest,
  expect,
} from "@playwright/test";

import type { Credentials } from "../../dev/seed/apiClient";
import { Device } from "./Device";
import { createTestCompany, type TestCompany } from "./testCompany";

type DeviceOptions = BrowserContextOptions & { apiUrl?: string };

interface Fixtures {
  apiUrl: string;
  /** A new company without systems, templates or audits. */
  company: TestCompany;
  /**
   * Starts the app on a new device, and signs `user` in unless it is null.
   * An uncaught error in the app fails the test.
   */
  openDevice: (
    user: Credentials | null,
    options?: DeviceOptions,
  ) => Promise<Device>;
}

function readServerUrl(name: "E2E_API_URL" | "E2E_PREVIEW_URL"): string {
  const url = process.env[name];
  if (url === undefined) throw new Error(`globalSetup did not set ${name}.`);
  return url;
}

export const test = baseTest.extend<Fixtures>({
  apiUrl: async ({}, provide) => {
    await provide(readServerUrl("E2E_API_URL"));
  },

  company: async ({ apiUrl }, provide) => {
    await provide(await createTestCompany(apiUrl));
  },

  openDevice: async ({ browser, apiUrl: defaultApiUrl }, provide) => {
    const devices: Device[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { apiUrl = defaultApiUrl, ...options } = {}) => {
      const context = await browser.newContext(options);
      context.on("weberror", (webError) => {
        pageErrors.push(webError.error().stack ?? webError.error().message);
      });
      const appUrl = new URL(readServerUrl("E2E_PREVIEW_URL"));
      appUrl.searchParams.set("apiUrl", apiUrl);

      const device = new Device(await context.newPage(), appUrl.href);
      devices.push(device);
      await device.restart();
      if (user) await device.signIn(user);
      return device;
    });

    for (const { page } of devices) {
      await page.unrouteAll({ behavior: "ignoreErrors" });
      await page.context().close();
    }
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },
});

export { expect };
