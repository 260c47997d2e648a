import { expect, planAudit, test } from "./support";
import { openAudit } from "./support/auditSteps";
import { chooseMenuAction, getButton } from "./support/controls";

// UTC+14 and UTC-11, so that either direction of a shift changes the day.
for (const timezoneId of ["Pacific/Kiritimati", "Pacific/Pago_Pago"]) {
  test(`an audit's date is displayed unchanged in ${timezoneId}`, async ({
    company,
    openDevice,
  }) => {
    const audit = await planAudit(company, { startDate: "2040-03-01" });
    const { page } = await openDevice(company.auditor, { timezoneId });

    await openAudit(page, audit.title);

    await expect(page.getByText("1 Mar 2040", { exact: true })).toBeVisible();
  });

  test(`a day picked in ${timezoneId} reaches the server unchanged`, async ({
    company,
    openDevice,
  }) => {
    const audit = await planAudit(company, { startDate: "2040-03-01" });
    const { page } = await openDevice(company.planner, { timezoneId });
    await openAudit(page, audit.title);
    await chooseMenuAction(page, "Edit audit");

    await getButton(page, "End date: 1 Mar 2040").click();
    await page.getByTestId("react-native-paper-dates-day-2040-2-31").click();
    await getButton(page, "Save changes").click();

    await expect
      .poll(async () => (await company.planner.pull()).audits)
      .toMatchObject([{ startDate: "2040-03-01", endDate: "2040-03-31" }]);
  });
}
