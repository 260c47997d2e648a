import {
  createSystem,
  createTemplate,
  expect,
  test,
  threeQuestionTemplate,
} from "../support";
import {
  expectStatistic,
  openChecklist,
  scheduleAudit,
} from "../support/auditSteps";
import { getButton } from "../support/controls";

test("a created and started audit is in progress with three answers", async ({
  company,
  openDevice,
}) => {
  await createSystem(company.planner, "Quality · ISO 9001", "quality");
  await createTemplate(company.planner, threeQuestionTemplate);
  const { page } = await openDevice(company.planner);

  await scheduleAudit(page, {
    title: "Workshop audit",
    systemName: "Quality · ISO 9001",
    templateName: "Workshop checklist",
  });
  await openChecklist(page);
  await getButton(page, "Back").click();

  await expect(
    page.getByText("In progress").filter({ visible: true }),
  ).toBeVisible();
  await expectStatistic(page, "To do: 3");
  await expect
    .poll(() => company.planner.pull())
    .toMatchObject({
      audits: [{ title: "Workshop audit", status: "in_progress" }],
      answers: [{ result: "none" }, { result: "none" }, { result: "none" }],
    });
});
