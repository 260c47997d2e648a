import { createPhotoRecord } from "../../dev/seed/evidence";
import { expect, signAudit } from "../support";
import { holdImageEncoding } from "./holdImageEncoding";
import { loadDemoAudit } from "./sceneData";
import type { Walkthrough } from "./walkthrough";

const walkThroughReport: Walkthrough = async ({
  app,
  company,
  text,
  showScene,
}) => {
  const { check, editor, signatures, signing, close, checklist } = text.report;
  const unfinishedAudit = await loadDemoAudit(company, "inProgress");
  const completedAudit = await loadDemoAudit(company, "completed");
  await createPhotoRecord(company.auditor, unfinishedAudit, {
    questionNumber: 1,
  });
  await signAudit(company.planner, completedAudit);
  await app.signIn(company.planner);
  await app.pressRow(unfinishedAudit.title);
  await app.pressButton(text.audits.detail.report);
  await showScene("report-draft", check.toDo_other);

  await app.pressRow(check.conclusionMissing);
  await showScene("report-conclusion", editor.autosaveHint);

  await app.goBack();
  await app.pressButton(signatures.add);
  await showScene("signature", signing.padHint);

  await app.pressButton(text.common.save);
  await showScene("signature-invalid", signing.padEmpty);

  await app.fillField(signing.name, "Line Supervisor");
  await app.goBack();
  await showScene("signature-discard", signing.discardTitle);

  await app.pressButton(signing.discard);
  // The export pauses only at a photo that has been downloaded.
  const photo = app.getControl("button", "{{kind}}, Gauge PG-204{{caption}}");
  await expect(photo.locator("img")).toBeAttached();
  const resumeEncoding = await holdImageEncoding(app.page);
  await app.pressButton(text.report.export.share);
  await showScene("report-export", text.report.export.photoProgress);

  await resumeEncoding();
  await showScene("report-missing-photos", text.report.export.missingTitle_one);

  await app.closeDialog();
  await app.chooseOption(`${checklist} {{count}}`);
  await showScene("report-checklist", "Production planning");

  await app.goBack();
  await app.goBack();
  await app.pressRow(completedAudit.title);
  await app.pressButton(text.audits.detail.report);
  await showScene("report-signed", "Site Manager");

  await app.pressButton(close.button);
  await showScene("report-close", close.title);
};

export const reportWalkthroughs = { report: walkThroughReport };
