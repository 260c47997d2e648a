import { expect, type Locator, type Page } from "@playwright/test";

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Opens an audit's detail from the Audit Plan. */
export async function openAudit(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: title }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

/** Presses Start or Continue and waits for the question. */
export async function openChecklist(page: Page): Promise<void> {
  await page.getByRole("button", { name: /^(Start|Continue)$/ }).click();
  await expect(page.getByRole("radiogroup", { name: "Result" })).toBeVisible();
}

export async function chooseResult(
  page: Page,
  result: "Positive" | "Negative" | "N/A",
): Promise<void> {
  const radio = page.getByRole("radio", { name: result, exact: true });
  await radio.click();
  await expect(radio).toBeChecked();
}

export async function goToNextQuestion(
  page: Page,
  expectedText: string,
): Promise<void> {
  await getButton(page, "Next").click();
  await expect(page.getByRole("heading", { name: expectedText })).toBeVisible();
}

/** Asserts a tile of Audit Detail or Report, such as "To do: 3". */
export async function expectStatistic(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("group", { name, exact: true })).toBeVisible();
}

/** Starts and ends on the Audit Plan. */
export async function switchAutomaticSyncOff(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("switch", { name: "Sync automatically" }).uncheck();
  await page.getByRole("tab", { name: "Audit Plan" }).click();
}
