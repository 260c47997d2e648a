import { expect } from "../support";
import { CALIBRATION_QUESTION, loadDemoAudit } from "./sceneData";
import type { Walkthrough, WalkthroughContext } from "./walkthrough";

async function openQuestionWithEvidence({
  app,
  company,
  text,
}: WalkthroughContext): Promise<void> {
  const audit = await loadDemoAudit(company, "inProgress");
  await app.signIn(company.planner);
  await app.pressRow(audit.title);
  await app.pressButton(text.audits.detail.resume);
  await app.openQuestion(CALIBRATION_QUESTION);
}

const walkThroughPhotos: Walkthrough = async (context) => {
  const { app, text, showScene } = context;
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
  await app.pressButton(text.common.save);
  await expect(app.getText(editor.saved)).toBeVisible();
  await app.goBack();
  await app.pressButton(add.photo);
  await app.pressButton(camera.takePhoto);
  await showScene("camera", app.getControl("button", editor.title));

  await app.pressButton(text.common.done);
  await app.page.context().clearPermissions();
  await app.pressButton(add.photo);
  await showScene("camera-permission-denied", permission.camera.title);
};

const walkThroughRecordings: Walkthrough = async (context) => {
  const { app, text, showScene } = context;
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

  await app.pressButton(add.video);
  await app.pressButton(camera.startVideo);
  await showScene(
    "video-recording",
    app.getControl("button", camera.stopVideo),
  );
};

export const evidenceWalkthroughs = {
  photos: walkThroughPhotos,
  recordings: walkThroughRecordings,
};
