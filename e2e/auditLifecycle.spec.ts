import type { Page } from "@playwright/test";

import { createSystem, expect, test } from "./support";
import {
  chooseResult,
  expectStatistic,
  goToNextQuestion,
  openAudit,
  openChecklist,
  scheduleAudit,
} from "./support/auditSteps";
import { getButton, getField, openTab } from "./support/controls";
import {
  closeFromReport,
  collectSignature,
  openReport,
} from "./support/reportSteps";

const AUDIT_TITLE = "Yard audit";
const FINDING = "The fence has a gap beside the loading dock.";

async function writeChecklist(page: Page): Promise<void> {
  await openTab(page, "Templates");
  await getButton(page, "New template").click();
  await getField(page, "Template name").fill("Yard inspection");
  await getField(page, "Question").fill("Is the gate locked?");
  await getButton(page, "Add next question").click();
  await expect(getField(page, "Question")).toBeEmpty();
  await getField(page, "Question").fill("Is the fence intact?");
  await getButton(page, "Publish").click();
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
  await openTab(planner.page, "Audit Plan");
  await scheduleAudit(planner.page, {
    title: AUDIT_TITLE,
    systemName: "Site security",
    templateName: "Yard inspection",
    auditorName: company.auditor.displayName,
  });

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
