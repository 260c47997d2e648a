import type { Page } from "@playwright/test";

import { chooseFiles, getButton } from "./controls";

/** Starts on the Templates tab and ends on the import preview. */
export async function importFile(
  page: Page,
  name: string,
  buffer: Buffer,
): Promise<void> {
  await getButton(page, "Import").click();
  await chooseFiles(page, "Choose file", {
    name,
    mimeType: "application/octet-stream",
    buffer,
  });
}
