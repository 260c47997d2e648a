import { v7 as createId } from "uuid";

import { createUpsert } from "../../dev/seed/createUpsert";
import {
  closeAudit,
  completeAudit,
  createFinding,
  createTemplate,
  expect,
  planAudit,
  signAudit,
  startAudit,
  threeQuestionTemplate,
} from "../support";
import { CALIBRATION_QUESTION, loadDemoAudit } from "./sceneData";
import type { Walkthrough } from "./walkthrough";

const walkThroughSync: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { queue, button, status } = text.sync;
  const audit = await planAudit(company);
  await startAudit(company.planner, audit);
  await app.signIn(company.auditor);
  await app.openTab("Settings");
  await app.pressRow(text.settings.sync.status);
  await showScene("sync-empty", queue.emptyTitle);

  await app.goBack();
  await app.openTab("AuditPlan");
  await device.goOffline();
  await app.pressRow(audit.title);
  await app.pressButton(text.audits.detail.resume);
  await app.chooseOption(text.common.result.negative);
  await app.fillField(text.findings.description, "Gauge 4 has no label.");
  await app.goBack();
  await app.goBack();
  await showScene(
    "plan-offline",
    app.getControl("button", button.pending_other),
  );

  await app.pressButton(button.pending_other);
  await showScene("sync-offline", status.offlineHint);

  await app.goBack();
  await app.pressRow(audit.title);
  const { planner, auditor, secondAuditor } = company;
  await planner.push([
    createUpsert("audit", audit.id, {
      id: audit.id,
      base: {
        auditorIds: [planner.userId, auditor.userId, secondAuditor.userId],
      },
      fields: { auditorIds: [planner.userId] },
    }),
  ]);
  await device.goOnline();
  await showScene("audit-unavailable", text.common.auditUnavailable.title);

  await app.goBack();
  await app.pressButton(button.problems_other);
  await showScene("sync-rejected", text.errors.not_assigned);

  await app.pressButton(queue.discard);
  await showScene("sync-discard", queue.discardTitle);
};

const walkThroughClosedAudit: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { late, reopen } = text.sync;
  const { detail } = text.audits;
  const audit = await loadDemoAudit(company, "closed");
  await expect(
    createFinding(company.auditor, audit, {
      questionNumber: 3,
      severity: "minor",
      description: "Order 5512 was rescheduled without approval.",
    }),
  ).rejects.toThrow("audit_closed");
  await app.signIn(company.planner);
  await app.chooseOption(`${text.common.status.closed} {{count}}`);
  await app.pressRow(audit.title);
  await showScene("audit-detail-closed", detail.closedNotice);

  await app.pressButton(detail.review);
  await app.openQuestion(CALIBRATION_QUESTION);
  await showScene("question-read-only", text.questions.readOnly);

  await app.goBack();
  await app.pressButton(detail.report);
  await showScene("report-final", text.report.final);

  await app.goBack();
  await app.pressButton(late.review);
  await showScene("late-changes", late.closedHint);

  await app.pressButton(reopen.button);
  await showScene("audit-reopen", reopen.message);
};

const walkThroughLateMedia: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { late, change } = text.sync;
  const { camera, add } = text.evidence;
  const audit = await planAudit(company);
  await completeAudit(company, audit);
  await signAudit(company.planner, audit);
  await app.signIn(company.auditor);
  await app.pressRow(audit.title);
  await app.pressButton(text.audits.detail.resume);
  await app.pressButton(add.photo);
  await closeAudit(company.planner, audit);
  await expect(signAudit(company.secondAuditor, audit)).rejects.toThrow(
    "audit_closed",
  );
  await app.pressButton(camera.takePhoto);
  await expect(app.getText(camera.savedCount_one)).toBeVisible();
  await app.pressButton(text.common.done);
  await app.pressButton(late.review);
  await showScene("late-media", change.viewHint);

  await app.pressButton(text.evidence.kind.photo);
  await showScene(
    "late-photo",
    app.getControl("button", text.evidence.viewer.zoom),
  );
};

const walkThroughRejectedChecklist: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { checklist, button } = text.sync;
  const { planner } = company;
  const template = await createTemplate(planner, threeQuestionTemplate);
  await app.signIn(planner);
  await device.goOffline();
  await app.openTab("Templates");
  await app.pressRow(template.name);
  await app.fillField(text.templates.editor.name, "Workshop, revised");
  await app.pressButton(text.templates.editor.publish);
  await planner.push([
    {
      id: createId(),
      entity: "template",
      entityId: template.id,
      op: "delete",
      payload: { auditId: null },
    },
  ]);
  await device.goOnline();
  await app.openTab("AuditPlan");
  await app.pressButton(button.problems_one);
  await showScene("sync-rejected-checklist", checklist.read_other);

  await app.pressButton(checklist.read_other);
  await showScene("sync-checklist-questions", checklist.saveAsDraft);

  await app.closeDialog();
  await app.goBack();
  await app.openTab("Settings");
  await app.pressButton(text.auth.logout.button);
  await showScene("logout-rejected", text.auth.logout.rejectedCount_one);
};

export const syncWalkthroughs = {
  sync: walkThroughSync,
  "closed audit": walkThroughClosedAudit,
  "late media": walkThroughLateMedia,
  "rejected checklist": walkThroughRejectedChecklist,
};
