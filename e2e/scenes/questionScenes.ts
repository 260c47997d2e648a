import { saveAnswers, viewports } from "../support";
import {
  CALIBRATION_QUESTION,
  demoTitles,
  loadDemoAudit,
  loadDemoAudits,
} from "./sceneData";
import type { Walkthrough } from "./walkthrough";

const UNANSWERED_QUESTION = "Are earlier results reviewed";

const walkThroughQuestions: Walkthrough = async ({
  app,
  device,
  company,
  text,
  showScene,
}) => {
  const { questions, findings, common } = text;
  await loadDemoAudits(company, ["closed", "inProgress"]);
  await app.signIn(company.planner);
  await app.pressRow(demoTitles.inProgress);
  await app.pressButton(text.audits.detail.resume);
  await showScene("question-unanswered", common.result.positive);

  await device.page.setViewportSize(viewports.phone);
  await app.pressButton(questions.jumpList.open);
  await showScene(
    "question-list",
    device.page.getByRole("dialog", { name: questions.jumpList.title }),
  );

  await app.closeDialog();
  await device.page.setViewportSize(viewports.tablet);
  await app.openQuestion(UNANSWERED_QUESTION);
  await app.chooseOption(common.result.negative);
  await app.pressButton(questions.next);
  await showScene("question-finding-required", findings.required);

  await app.chooseOption(common.result.positive);
  await app.openQuestion(CALIBRATION_QUESTION);
  await showScene(
    "question",
    app.getControl("button", `${text.evidence.kind.photo}{{details}}`),
  );

  await app.pressRow(text.actions.previous.result.negative);
  await showScene("question-last-time", device.page.getByRole("dialog"));

  await app.closeDialog();
  await device.goOffline();
  await showScene("question-offline", text.evidence.dictation.offline);

  await app.chooseOption(common.result.positive);
  await showScene("question-keep-finding", questions.findingPrompt.message);

  await app.closeDialog();
  await app.fillField(
    findings.description,
    "Gauge PG-204 is in use six weeks past its due date.",
  );
  await app.pressButton(findings.actions);
  await showScene("finding-menu", findings.revisions);

  await app.pressMenuItem(findings.revisions);
  await showScene("finding-revisions", findings.currentRevision);

  await app.closeDialog();
  await app.pressButton(findings.actions);
  await app.pressMenuItem(findings.delete);
  await showScene("finding-delete", findings.deleteMessage);

  await app.pressButton(findings.delete);
  await app.pressButton(findings.deleted_one);
  await showScene("findings-deleted", findings.deletedHint);

  await app.closeDialog();
  await app.chooseOption(common.result.positive);
  await app.pressButton(`${common.findings} {{count}}`);
  await app.pressButton(findings.addGeneral);
  await showScene("findings-general", findings.generalHint);
};

const walkThroughConflict: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { conflict, entry, preview, hint } = text.history;
  const audit = await loadDemoAudit(company, "inProgress");
  await saveAnswers(company.auditor, audit, [
    {
      questionNumber: 8,
      result: "positive",
      note: "Certificates 26-118 and 26-131 seen, both from an accredited laboratory.",
    },
  ]);
  await app.signIn(company.planner);
  await app.pressRow(audit.title);
  await showScene("audit-detail-conflict", conflict.notice_one);

  await app.pressButton(text.audits.detail.resume);
  await app.openQuestion(UNANSWERED_QUESTION);
  await app.chooseOption(text.common.result.positive);
  await app.openQuestion("Are results traceable");
  await showScene("question-conflict", conflict.banner);

  await app.pressButton(conflict.compare);
  await showScene("conflict-compare", conflict.hint);

  await app.closeDialog();
  await app.goBack();
  await app.pressButton(text.audits.detail.history);
  await showScene("history", hint);

  await app.pressRow(entry.conflict);
  await showScene("history-restore", preview.title);
};

export const questionWalkthroughs = {
  questions: walkThroughQuestions,
  conflict: walkThroughConflict,
};
