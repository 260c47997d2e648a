import { planAudit } from "../support";
import { holdRequests } from "./holdRequests";
import type { Walkthrough } from "./walkthrough";

const walkThroughSignIn: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { signIn, form, reset, invitation } = text.auth;
  await showScene("sign-in", signIn.message);

  await app.pressButton(signIn.submit);
  await showScene("sign-in-invalid", form.emailInvalid);

  await app.submitSignIn({ ...company.planner, password: "wrong-password" });
  await showScene("sign-in-refused", text.errors.invalid_credentials);

  await app.pressButton(signIn.forgotPassword);
  await showScene("password-reset-request", reset.message);

  await app.pressButton(reset.sendCode);
  await showScene("password-reset-code", reset.codeSent);

  await app.goBack();
  await app.pressRow(invitation.title);
  await showScene("invitation", invitation.message);

  await app.goBack();
  await device.goOffline();
  await app.submitSignIn(company.planner);
  await showScene("sign-in-offline", signIn.connectionNeeded);

  await device.goOnline();
  await device.page.evaluate(() => {
    indexedDB.open = () => {
      throw new DOMException("The storage is full.", "QuotaExceededError");
    };
  });
  await app.submitSignIn(company.planner);
  await showScene("crash", text.common.crash.message);
};

const walkThroughSettings: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { settings, auth } = text;
  const audit = await planAudit(company);
  await app.signIn(company.auditor);
  await app.openTab("Settings");
  await showScene("settings", settings.display.title);

  await app.pressRow(settings.mediaQuality.title);
  await showScene("settings-options", settings.mediaQuality.highHint);

  await app.closeDialog();
  await app.pressRow(settings.account.editProfile);
  await showScene("settings-profile", auth.form.name);

  await app.closeDialog();
  await app.pressRow(auth.passwordChange.title);
  await showScene("password-change", auth.passwordChange.message);

  await app.goBack();
  await app.pressRow(auth.companies.title);
  await showScene("company-setup", auth.companies.listTitle);

  await device.goOffline();
  await showScene("company-setup-offline", auth.companies.offline);

  await app.goBack();
  await app.openTab("AuditPlan");
  await app.pressRow(audit.title);
  await app.pressButton(text.audits.detail.start);
  await app.chooseOption(text.common.result.positive);
  await app.goBack();
  await app.goBack();
  await app.openTab("Settings");
  await app.pressButton(auth.logout.button);
  await showScene("logout-unsent", auth.logout.title);

  await app.closeDialog();
  await company.planner.send(
    "DELETE",
    `/team/members/${company.auditor.userId}`,
  );
  await device.goOnline();
  await showScene("no-company", auth.noCompany.removed);
};

const walkThroughTeam: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { team, common } = text;
  const { page } = device;
  await app.signIn(company.planner);
  await app.openTab("Settings");
  const failRequests = await holdRequests(page, "**/team");
  await app.pressRow(text.settings.company.teamHint);
  await showScene(
    "team-loading",
    app.getControl("progressbar", common.loading),
  );

  failRequests();
  await showScene("team-error", common.loadFailed);

  await page.unroute("**/team");
  await app.pressButton(common.retry);
  await app.pressButton(team.invite.action);
  await app.fillField(text.auth.form.email, "safety.auditor@example.com");
  await showScene("team-invite", team.invite.title);

  await app.pressButton(team.invite.submit);
  await showScene("team", team.invitations.expires);

  await app.pressButton(
    team.actionsFor.replace("{{name}}", company.auditor.displayName),
  );
  await showScene("team-menu", team.role.make.planner);

  await app.pressMenuItem(team.remove.action);
  await showScene("team-remove", team.remove.message);

  await app.closeDialog();
  await device.goOffline();
  await showScene("team-offline", team.offline.message);
};

export const accountWalkthroughs = {
  "sign-in": walkThroughSignIn,
  settings: walkThroughSettings,
  team: walkThroughTeam,
};
