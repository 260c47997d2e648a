import { expect, type Page } from "@playwright/test";

import { chooseOption, getButton, getField } from "./controls";
import { threeQuestionTemplate } from "./testCompany";

interface AuditFormValues {
  title: string;
  systemName: string;
  templateName: string;
  /** An auditor to assign in addition to the planner. */
  auditorName?: string;
}

/** Creates an audit from the Audit Plan, and ends on its detail. */
export async function scheduleAudit(
  page: Page,
  { title, systemName, templateName, auditorName }: AuditFormValues,
): Promise<void> {
  await getButton(page, "Create audit").click();
  await getField(page, "Title").fill(title);
  await chooseOption(page, /^Management system/, systemName);
  await chooseOption(page, /^Checklist/, templateName);
  await getField(page, "Site").fill("North plant");
  if (auditorName) {
    await page.getByRole("checkbox", { name: auditorName }).check();
  }
  await getButton(page, "Schedule audit").click();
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

/** Goes from the Audit Plan to the question where the audit resumes. */
export async function openAuditChecklist(
  page: Page,
  title: string,
): Promise<void> {
  await openAudit(page, title);
  await openChecklist(page);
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

/** Answers the first questions of `planAudit`'s audit, from the Audit Plan. */
export async function answerQuestions(
  page: Page,
  questionCount: number,
): Promise<void> {
  const questions = threeQuestionTemplate.sections.flatMap(
    (section) => section.questions,
  );
  await openAuditChecklist(page, "Workshop audit");
  await chooseResult(page, "Positive");
  for (const { text } of questions.slice(1, questionCount)) {
    await goToNextQuestion(page, text);
    await chooseResult(page, "Positive");
  }
  await getButton(page, "Back").click();
  await expect(page.getByRole("radiogroup", { name: "Result" })).toBeHidden();
  await getButton(page, "Back").click();
}
