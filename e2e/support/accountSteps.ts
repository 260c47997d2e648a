import { expect, type Page } from "@playwright/test";

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
}

export async function pressLogout(page: Page): Promise<void> {
  await openSettings(page);
  await page.getByRole("button", { name: "Logout" }).click();
}

export async function expectSignedOut(page: Page): Promise<void> {
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
}

/** Answers the first questions of a planned audit and returns to the plan. */
export async function answerQuestions(
  page: Page,
  auditTitle: string,
  questionCount: number,
): Promise<void> {
  await page.getByRole("button", { name: auditTitle }).click();
  await page.getByRole("button", { name: /^(Start|Continue)$/ }).click();
  for (let number = 1; number <= questionCount; number++) {
    if (number > 1)
      await page.getByRole("button", { name: "Next", exact: true }).click();
    await expect(page.getByText(` · ${number} of `)).toBeVisible();
    const result = page.getByRole("radio", { name: "Positive" });
    await result.click();
    await expect(result).toBeChecked();
  }
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Back" }).click();
}
