import type { FileChooser, Locator, Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole("textbox", { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

/** Opens the selection field whose name matches `field`, and picks `option`. */
export async function chooseOption(
  page: Page,
  field: RegExp,
  option: string,
): Promise<void> {
  await page.getByRole("button", { name: field }).click();
  await page.getByRole("radio", { name: option }).click();
}

export async function chooseMenuAction(
  page: Page,
  name: string,
): Promise<void> {
  await getButton(page, "More actions").click();
  await page.getByRole("menuitem", { name }).click();
}

/** Presses a button that opens the file chooser, and selects `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}
