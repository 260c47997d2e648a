import { v7 as createId } from "uuid";

import { expect, type TestCompany } from "../support";
import { waitForUploads } from "../support/evidenceSteps";
import { CALIBRATION_QUESTION, demoTitles, loadDemoAudit } from "./sceneData";
import type { Walkthrough, WalkthroughContext } from "./walkthrough";

async function resumeAudit({ app, text }: WalkthroughContext): Promise<void> {
  await app.pressRow(demoTitles.inProgress);
  await app.pressButton(text.audits.detail.resume);
  await app.openQuestion(CALIBRATION_QUESTION);
}

async function openQuestionWithEvidence(
  context: WalkthroughContext,
): Promise<void> {
  const { app, company } = context;
  await loadDemoAudit(company, "inProgress");
  await app.signIn(company.planner);
  await resumeAudit(context);
}

/** Waits until the server has evidence with `text`, and deletes it there. */
async function deleteTextEvidence(
  { auditor }: TestCompany,
  text: string,
): Promise<void> {
  const listMatches = async () =>
    (await auditor.pull()).evidence.filter((item) => item.text === text);
  await expect.poll(listMatches).toHaveLength(1);
  await auditor.push(
    (await listMatches()).map(({ id, auditId }) => ({
      id: createId(),
      entity: "evidence",
      entityId: id,
      op: "delete",
      payload: { auditId },
    })),
  );
}

/** Syncs until the one queued file has no attempts left, so its state is stable. */
async function exhaustUploadAttempts({
  app,
  text,
}: WalkthroughContext): Promise<void> {
  await expect(async () => {
    // `click` would scroll the page while it waits for a running sync.
    await app
      .getControl("button", text.sync.status.syncNow)
      .dispatchEvent("click");
    expect(await app.getText(text.sync.queue.failed).isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
}

const walkThroughPhotos: Walkthrough = async (context) => {
  const { app, company, text, showScene } = context;
  const { kind, viewer, editor, add, camera, permission } = text.evidence;
  await openQuestionWithEvidence(context);
  await app.pressButton(`${kind.photo}{{details}}`);
  await showScene("evidence-photo", viewer.caption);

  await app.pressButton(viewer.remove);
  await showScene("evidence-remove", viewer.removeTitle);

  await app.closeDialog();
  await app.pressButton(editor.title);
  await showScene("photo-editor", app.getControl("img", editor.canvas));

  await app.chooseOption(editor.tool.label);
  await app.getControl("img", editor.canvas).click();
  await app.fillField(editor.labelText, "Expired");
  await showScene("photo-editor-label", editor.labelText);

  await app.pressButton(editor.addLabel);
  await app.pressButton(text.common.cancel);
  await showScene("photo-editor-discard", editor.discardTitle);

  await app.pressButton(editor.keepEditing);
  await app.pressButton(text.common.save);
  await expect(app.getText(editor.saved)).toBeVisible();
  await app.goBack();
  await waitForUploads(company.planner, 2);
  await app.page.route("**/media", (route) =>
    route.fulfill({ status: 503, json: { code: "unavailable" } }),
  );
  await app.pressButton(add.photo);
  await app.pressButton(camera.takePhoto);
  await showScene("camera", app.getControl("button", editor.title));

  await app.pressButton(text.common.done);
  await app.page.context().clearPermissions();
  await app.pressButton(add.photo);
  await showScene("camera-permission-denied", permission.camera.title);

  await app.closeDialog();
  await app.goBack();
  await app.goBack();
  const { pending_one: pending, problems_one: problem } = text.sync.button;
  await app
    .getControl("button", pending)
    .or(app.getControl("button", problem))
    .click();
  await exhaustUploadAttempts(context);
  await showScene("sync-upload-failed", text.sync.queue.failed);

  await app.goBack();
  await resumeAudit(context);
  await app.pressRow(text.evidence.upload.failed);
  await showScene("evidence-upload-failed", viewer.retryUpload);
};

const walkThroughRecordings: Walkthrough = async (context) => {
  const { app, company, text, showScene } = context;
  const { kind, viewer, add, camera, recorder, dictation } = text.evidence;
  await openQuestionWithEvidence(context);
  await app.pressButton(add.audio);
  await showScene("audio-recording", recorder.stop);

  await expect(app.page.getByRole("timer")).not.toHaveText(/^0:00/);
  await app.pressButton(recorder.stop);
  await app.pressButton(`${kind.audio}, {{details}}`);
  await showScene("evidence-audio", app.getControl("button", viewer.play));

  await app.goBack();
  await app.pressButton(dictation.dictate);
  await showScene("dictation-listening", dictation.listening);

  await app.pressButton(dictation.stop);
  await showScene("dictation-confirm", dictation.confirm);

  await app.pressButton(dictation.discard);
  await app.pressButton(add.text);
  await showScene(
    "evidence-text",
    app.getControl("textbox", text.evidence.text.label),
  );

  const typedText = "The operator showed the calibration register.";
  await app.fillField(text.evidence.text.label, typedText);
  await deleteTextEvidence(company, typedText);
  await app.pressButton(text.sync.refused.view);
  await showScene("sync-kept-text", typedText);

  await app.goBack();
  await app.pressButton(add.video);
  await app.pressButton(camera.startVideo);
  await showScene(
    "video-recording",
    app.getControl("button", camera.stopVideo),
  );

  await expect(app.page.getByRole("timer")).not.toHaveText(/^0:00/);
  await app.pressButton(text.common.done);
  await app.pressButton(`${kind.video}, {{details}}`);
  const video = app.page.locator("video");
  await expect(video).toHaveJSProperty("videoWidth", 640);
  await showScene("evidence-video", video);
};

export const evidenceWalkthroughs = {
  photos: walkThroughPhotos,
  recordings: walkThroughRecordings,
};
