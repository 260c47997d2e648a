import { expect, type Page } from "@playwright/test";

import {
  chooseResult,
  getButton,
  goToNextQuestion,
  openAudit,
  openChecklist,
} from "./auditSteps";
import { threeQuestionTemplate } from "./testCompany";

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

/** Answers the first questions of `planAudit`'s audit, from the Audit Plan. */
export async function answerQuestions(
  page: Page,
  questionCount: number,
): Promise<void> {
  const questions = threeQuestionTemplate.sections.flatMap(
    (section) => section.questions,
  );
  await openAudit(page, "Workshop audit");
  await openChecklist(page);
  await chooseResult(page, "Positive");
  for (const { text } of questions.slice(1, questionCount)) {
    await goToNextQuestion(page, text);
    await chooseResult(page, "Positive");
  }
  await getButton(page, "Back").click();
  await expect(page.getByRole("radiogroup", { name: "Result" })).toBeHidden();
  await getButton(page, "Back").click();
}
