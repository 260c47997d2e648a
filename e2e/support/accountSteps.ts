import { expect, type Page } from "@playwright/test";

import { openTab } from "./controls";

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
}

export async function pressLogout(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole("button", { name: "Logout" }).click();
}

export async function expectSignedOut(page: Page): Promise<void> {
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
}

/** Starts and ends on the Audit Plan. */
export async function switchAutomaticSyncOff(page: Page): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("switch", { name: "Sync automatically" }).uncheck();
  await openTab(page, "Audit Plan");
}
