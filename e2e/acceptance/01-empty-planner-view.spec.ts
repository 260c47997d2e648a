import { expect, test } from "../support";
import { getButton } from "../support/controls";

test("a planner of an empty company is offered Create audit", async ({
  company,
  openDevice,
}) => {
  const { page } = await openDevice(company.planner);

  await expect(page.getByText("No audits scheduled")).toBeVisible();
  await expect(getButton(page, "Create audit")).toBeVisible();
});

test("an auditor of an empty company sees no planner function", async ({
  company,
  openDevice,
}) => {
  const { page } = await openDevice(company.auditor);

  await expect(page.getByText("No audits scheduled")).toBeVisible();
  await expect(getButton(page, "Create audit")).toBeHidden();
  await expect(page.getByRole("tab", { name: "Templates" })).toBeHidden();
});
