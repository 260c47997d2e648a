import { expect, type Page } from "@playwright/test";

import { openAudit } from "./auditSteps";
import { getButton } from "./controls";
import type { Device } from "./Device";

/** Opens the Report from Audit Detail. */
export async function openReport(page: Page): Promise<void> {
  await getButton(page, "Report").click();
  await expect(
    page.getByRole("heading", { name: "Report", exact: true }),
  ).toBeVisible();
}

/** Starts on the Audit Plan, and goes offline once the audit is downloaded. */
export async function openReportOffline(
  device: Device,
  title: string,
): Promise<void> {
  await openAudit(device.page, title);
  await expect(device.page.getByText("Ready on this device")).toBeVisible();
  await device.goOffline();
  await openReport(device.page);
}

export async function fillSigner(page: Page, name: string): Promise<void> {
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("textbox", { name: "Role" }).fill("Operations");
}

/** Draws a row of loops across the pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error("The signature pad has no bounding box.");
  const sampleCount = 40;
  for (let index = 0; index <= sampleCount; index++) {
    const x = 0.2 + (0.6 * index) / sampleCount + 0.05 * Math.cos(index * 0.7);
    const y = 0.48 - 0.2 * Math.sin(index * 0.7);
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
  await expect(getButton(page, "Clear")).toBeEnabled();
}

/** Starts and ends on the Report. */
export async function collectSignature(
  page: Page,
  name = "Site Manager",
): Promise<void> {
  await getButton(page, "Add signature").click();
  await fillSigner(page, name);
  await drawSignature(page);
  await getButton(page, "Save").click();
  await expect(
    page.getByRole("img", { name: `Signature of ${name}` }),
  ).toBeVisible();
}

export async function closeFromReport(page: Page): Promise<void> {
  await getButton(page, "Close audit").click();
  await page
    .getByRole("dialog", { name: "Close this audit?" })
    .getByRole("button", { name: "Close audit" })
    .click();
  await expect(page.getByText("Final", { exact: true })).toBeVisible();
}
