import type { Page } from "@playwright/test";

import { getButton } from "./auditSteps";

/** Starts on the Templates tab and ends on the import preview. */
export async function importFile(
  page: Page,
  name: string,
  buffer: Buffer,
): Promise<void> {
  await getButton(page, "Import").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose file").click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "application/octet-stream", buffer });
}
