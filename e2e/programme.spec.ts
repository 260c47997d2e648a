import type { Page } from "@playwright/test";

import { createSystem, expect, test } from "./support";
import {
  chooseResult,
  goToNextQuestion,
  openAudit,
  openChecklist,
  scheduleAudit,
} from "./support/auditSteps";
import {
  chooseMenuAction,
  chooseOption,
  getButton,
  getField,
  openTab,
} from "./support/controls";
import {
  closeFromReport,
  collectSignature,
  openReport,
} from "./support/reportSteps";
import { importFile } from "./support/templateSteps";

const CHECKLIST_CSV = `Section,Clause,Question
Receiving,8.7.1,Is the quarantine area marked?
Storage,7.1.4,Are the emergency exits clear?
`;
const FIRST_FINDING = "The floor marking is worn away";

async function recordNegative(page: Page, description: string): Promise<void> {
  await chooseResult(page, "Negative");
  await getField(page, "Finding description").fill(description);
}

test("a finding is followed from an imported checklist to its repeat", async ({
  company,
  openDevice,
}) => {
  test.slow();
  await createSystem(company.planner, "Quality · ISO 9001", "quality");
  const device = await openDevice(company.planner);
  const { page } = device;

  await test.step("import a file", async () => {
    await openTab(page, "Templates");
    await importFile(page, "Warehouse.csv", Buffer.from(CHECKLIST_CSV));
    await getButton(page, "Import 2 questions").click();
    await openTab(page, "Audit Plan");
  });

  await test.step("run and close an audit", async () => {
    await scheduleAudit(page, {
      title: "Warehouse audit",
      systemName: "Quality · ISO 9001",
      templateName: "Warehouse",
    });
    await openChecklist(page);
    await recordNegative(page, FIRST_FINDING);
    await goToNextQuestion(page, "Are the emergency exits clear?");
    await chooseResult(page, "Positive");
    await getButton(page, "Back").click();
    await openReport(page);
    await collectSignature(page);
    await closeFromReport(page);
    await getButton(page, "Back").click();
  });

  await test.step("assign an action after Close", async () => {
    await getButton(page, "Findings").click();
    await getButton(page, "Add corrective action").click();
    await chooseOption(page, /^Owner/, "Quality Auditor");
    await getField(page, "Action").fill("Repaint the marking every year");
    await getButton(page, "Assign").click();
    await expect(getButton(page, "Mark as done")).toBeVisible();
  });

  await test.step("the owner, who is not on the audit, does it", async () => {
    const { page: ownerPage } = await openDevice(company.auditor);
    await openTab(ownerPage, "Actions");
    await ownerPage
      .getByRole("button", { name: "Repaint the marking" })
      .click();
    await getField(ownerPage, "Root cause").fill("Nobody inspects the floor");
    await getButton(ownerPage, "Mark as done").click();
    await expect(getButton(ownerPage, "Reopen")).toBeVisible();
    await expect(getButton(ownerPage, "Verify effective")).toBeHidden();
  });

  await test.step("the planner verifies it", async () => {
    await expect(getField(page, "Root cause")).toHaveValue(
      "Nobody inspects the floor",
    );
    await getButton(page, "Verify effective").click();
    await getButton(page, "Verify").click();
    await expect
      .poll(() => company.planner.pull())
      .toMatchObject({
        audits: [{ status: "closed" }],
        actions: [
          {
            status: "verified",
            doneBy: company.auditor.userId,
            verifiedBy: company.planner.userId,
          },
        ],
      });
  });

  await test.step("schedule the audit again, offline", async () => {
    await device.goOffline();
    await device.restart();
    await openAudit(page, "Warehouse audit");
    await chooseMenuAction(page, "Schedule again");
    await getButton(page, "Schedule audit").click();
    await expect(
      page.getByRole("button", { name: /^Previous audit.*1 finding/ }),
    ).toBeVisible();
  });

  await test.step("see the repeat", async () => {
    await openChecklist(page);
    await page.getByRole("button", { name: "Negative last time" }).click();
    const dialog = page.getByRole("dialog", { name: "Last time" });
    await expect(dialog).toContainText(FIRST_FINDING);
    await expect(dialog).toContainText("Verified effective");
    await dialog.getByRole("button", { name: "Close" }).click();

    await recordNegative(page, "The marking is worn away again");
    await getButton(page, "Back").click();
    await openReport(page);
    await expect(
      page.getByText("Repeat finding").filter({ visible: true }),
    ).toBeVisible();
  });

  await test.step("find it in Insights", async () => {
    await device.restart();
    await openTab(page, "Insights");
    await page.getByRole("button", { name: "2 audits were negative" }).click();
    await expect(page.getByRole("button", { name: "worn away" })).toHaveCount(
      2,
    );
  });
});
