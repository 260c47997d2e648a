import type { Page } from "@playwright/test";

import { sendRequest, type Schemas } from "../dev/seed/apiClient";
import {
  createSystem,
  createTemplate,
  expect,
  signInMember,
  test,
  threeQuestionTemplate,
  type UserDraft,
} from "./support";
import { openSettings } from "./support/accountSteps";
import { scheduleAudit } from "./support/auditSteps";
import { openTab } from "./support/controls";
import {
  type ProductionServer,
  startProductionServer,
} from "./support/productionServer";

const planner = {
  email: "planner@example.com",
  displayName: "Lead Auditor",
  password: "planner-password-1234",
};
const auditor = {
  email: "auditor@example.com",
  displayName: "Quality Auditor",
  password: "auditor-password-1234",
};

async function acceptInvitation(
  page: Page,
  server: ProductionServer,
  user: UserDraft,
) {
  const mail = await server.waitForMail(user.email, /invited to New Foundry/);
  const code = /Invitation code: (\S+)/.exec(mail)?.[1] ?? "";

  await page.getByRole("button", { name: "Accept invitation" }).click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(user.email);
  await page.getByLabel("Invitation code").fill(code);
  await page.getByLabel("Your name").fill(user.displayName);
  await page.getByLabel("New password").fill(user.password);
  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByText("No audits scheduled")).toBeVisible();
}

async function inviteAuditor(page: Page) {
  await openSettings(page);
  await page.getByRole("button", { name: /^Team/ }).click();
  await page.getByRole("button", { name: "Invite", exact: true }).click();
  await page.getByRole("textbox", { name: "E-mail" }).fill(auditor.email);
  await page.getByRole("button", { name: "Send invitation" }).click();
  await expect(page.getByText(auditor.email, { exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await openTab(page, "Audit Plan");
}

/** Other specs cover the checklist editor, so this one uses the API. */
async function createChecklist(apiUrl: string) {
  const { email, password } = planner;
  const { user } = await sendRequest<Schemas["Session"]>(
    "POST",
    `${apiUrl}/auth/sign-in`,
    { email, password },
  );
  const client = await signInMember(
    apiUrl,
    String(user.companyIds[0]),
    planner,
  );
  await createSystem(client, "Quality · ISO 9001", "quality");
  await createTemplate(client, threeQuestionTemplate);
}

test("a company goes from an empty database to an assigned audit", async ({
  openDevice,
}, testInfo) => {
  // Compiles the production binary.
  test.slow();
  await using cleanup = new AsyncDisposableStack();
  const server = await startProductionServer(cleanup, testInfo.outputDir);
  const { apiUrl } = server;

  await server.runCommand(
    "company",
    "create",
    "--name=New Foundry",
    `--planner-email=${planner.email}`,
  );
  const plannerDevice = await openDevice(null, { apiUrl });
  await acceptInvitation(plannerDevice.page, server, planner);
  await createChecklist(apiUrl);

  await inviteAuditor(plannerDevice.page);
  const auditorDevice = await openDevice(null, { apiUrl });
  await acceptInvitation(auditorDevice.page, server, auditor);

  await scheduleAudit(plannerDevice.page, {
    title: "Casting line audit",
    systemName: "Quality · ISO 9001",
    templateName: threeQuestionTemplate.name,
    auditorName: auditor.displayName,
  });

  await expect(
    auditorDevice.page.getByRole("button", { name: "Casting line audit" }),
  ).toBeVisible();
  expect(await server.waitForMail(auditor.email, /Audit assigned/)).toContain(
    "Casting line audit",
  );
});
