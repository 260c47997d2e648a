import { expect, planAudit, test } from "./support";
import { getButton } from "./support/controls";

test("a tap outside a dialog closes it", async ({ company, openDevice }) => {
  const audit = await planAudit(company);
  const { page } = await openDevice(company.planner);
  await page.getByText(audit.title).click();
  await getButton(page, "More actions").click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.mouse.click(100, 400);

  await expect(page.getByRole("dialog")).toBeHidden();
});
