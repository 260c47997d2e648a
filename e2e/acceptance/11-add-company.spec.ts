import { sendRequest } from "../../dev/seed/apiClient";
import { expect, test } from "../support";
import { expectSignedOut, openSettings } from "../support/accountSteps";

test("adding a company signs out, and it is listed after signing in", async ({
  apiUrl,
  company,
  openDevice,
}) => {
  const code = `${company.code}B`;
  await sendRequest("POST", `${apiUrl}/dev/companies`, {
    name: "Test Transport",
    code,
    members: [],
    invitations: [{ email: company.auditor.email, role: "planner" }],
  });
  const device = await openDevice(company.auditor);
  const { page } = device;
  await openSettings(page);
  await page.getByRole("button", { name: "Company setup" }).click();
  await expect(page.getByRole("radio")).toHaveText([/Test Manufacturing/]);

  await page.getByLabel("Company code").fill(` ${code.toLowerCase()} `);
  await page.getByRole("button", { name: "Add company" }).click();

  await expectSignedOut(page);
  await device.signIn(company.auditor);
  await page.getByRole("button", { name: "switch company" }).click();
  await expect(
    page.getByRole("radio", { name: /Test Transport.*Planner/ }),
  ).toBeChecked();

  await page
    .getByRole("radio", { name: /Test Manufacturing.*Auditor/ })
    .click();
  await expect(
    page.getByRole("button", { name: "Test Manufacturing, switch company" }),
  ).toBeVisible();
  await expect(page.getByRole("tab", { name: "Templates" })).toBeHidden();
});
