import type { Page } from "@playwright/test";

import { createSystem, expect, type SeededUser, test } from "./support";
import {
  chooseResult,
  expectStatistic,
  getButton,
  goToNextQuestion,
  openAudit,
  openChecklist,
} from "./support/auditSteps";
import {
  closeFromReport,
  collectSignature,
  openReport,
} from "./support/reportSteps";

const AUDIT_TITLE = "Yard audit";
const FINDING = "The fence has a gap beside the loading dock.";

const getField = (page: Page, name: string) =>
  page.getByRole("textbox", { name, exact: true });

async function writeChecklist(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Templates" }).click();
  await getButton(page, "New template").click();
  await getField(page, "Template name").fill("Yard inspection");
  await getField(page, "Question").fill("Is the gate locked?");
  await getButton(page, "Add next question").click();
  await expect(getField(page, "Question")).toBeEmpty();
  await getField(page, "Question").fill("Is the fence intact?");
  await getButton(page, "Publish").click();
}

async function scheduleAudit(page: Page, auditor: SeededUser): Promise<void> {
  await page.getByRole("tab", { name: "Audit Plan" }).click();
  await getButton(page, "Create audit").click();
  await getField(page, "Title").fill(AUDIT_TITLE);
  await page.getByRole("button", { name: /^Management system/ }).click();
  await page.getByRole("radio", { name: "Site security" }).click();
  await page.getByRole("button", { name: /^Checklist/ }).click();
  await page.getByRole("radio", { name: "Yard inspection" }).click();
  await getField(page, "Site").fill("North plant");
  await page.getByRole("checkbox", { name: auditor.displayName }).check();
  await getButton(page, "Schedule audit").click();
}

async function answerChecklist(page: Page): Promise<void> {
  await openChecklist(page);
  await chooseResult(page, "Positive");
  await goToNextQuestion(page, "Is the fence intact?");
  await chooseResult(page, "Negative");
  await getField(page, "Finding description").fill(FINDING);
  await getButton(page, "Back").click();
}

test("an audit runs from a new checklist to a closed report on a second device", async ({
  company,
  openDevice,
}) => {
  test.slow();
  await createSystem(company.planner, "Site security", "security");
  const planner = await openDevice(company.planner);
  await writeChecklist(planner.page);
  await scheduleAudit(planner.page, company.auditor);

  const auditor = await openDevice(company.auditor);
  await openAudit(auditor.page, AUDIT_TITLE);
  await expectStatistic(auditor.page, "To do: 2");
  await auditor.goOffline();
  await answerChecklist(auditor.page);
  await openReport(auditor.page);
  await collectSignature(auditor.page, "Yard Supervisor");
  await auditor.goOnline();
  await expect
    .poll(() => company.planner.pull())
    .toMatchObject({ audits: [{ status: "completed" }], signatures: [{}] });
  await closeFromReport(auditor.page);

  const { page } = planner;
  await openReport(page);
  await expect(page.getByText("Final", { exact: true })).toBeVisible();
  await expectStatistic(page, "Positive: 1");
  await expectStatistic(page, "Negative: 1");
  await expect(page.getByText(FINDING).filter({ visible: true })).toBeVisible();
  await expect(
    page.getByRole("img", { name: "Signature of Yard Supervisor" }),
  ).toBeVisible();
  await expect(page.getByText("Signed before later changes")).toBeHidden();
});
