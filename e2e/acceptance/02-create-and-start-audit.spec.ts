import {
  createSystem,
  createTemplate,
  expect,
  test,
  threeQuestionTemplate,
} from "../support";
import {
  expectStatistic,
  getButton,
  openChecklist,
} from "../support/auditSteps";

test("a created and started audit is in progress with three answers", async ({
  company,
  openDevice,
}) => {
  await createSystem(company.planner, "Quality · ISO 9001", "quality");
  await createTemplate(company.planner, threeQuestionTemplate);
  const { page } = await openDevice(company.planner);

  await getButton(page, "Create audit").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Workshop audit");
  await page.getByRole("button", { name: /^Management system/ }).click();
  await page.getByRole("radio", { name: "Quality · ISO 9001" }).click();
  await page.getByRole("button", { name: /^Checklist/ }).click();
  await page.getByRole("radio", { name: "Workshop checklist" }).click();
  await page.getByRole("textbox", { name: "Site" }).fill("North plant");
  await getButton(page, "Schedule audit").click();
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
