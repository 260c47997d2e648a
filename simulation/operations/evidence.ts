import {
  createEvidence,
  deleteEvidence,
  reviseEvidence,
} from "@/database/repositories/evidence";
import type { EvidenceTarget } from "@/media/MediaService";

import { buildPhotoContent } from "../support/testData";
import { createDeleteEntry, createEntry } from "../values";
import type { Operation, OperationContext } from "./Operation";

async function pickTarget(context: OperationContext): Promise<EvidenceTarget> {
  const { random, device } = context;
  const emptyTarget = { questionId: null, findingId: null, actionId: null };
  switch (
    random.pickItem(["question", "question", "finding", "action"] as const)
  ) {
    case "question": {
      const { id: auditId, checklist } = await context.pickOpenAudit();
      const { id: questionId } = random.pickItem(checklist.questions);
      return { ...emptyTarget, auditId, questionId };
    }
    case "finding": {
      const { id, auditId, questionId } = context.pickLiveRecord(
        device.records.findings,
      );
      return { ...emptyTarget, auditId, questionId, findingId: id };
    }
    case "action": {
      const { id, auditId } = context.pickLiveRecord(device.records.actions);
      return { ...emptyTarget, auditId, actionId: id };
    }
  }
}

export const addTextEvidence: Operation = (context) =>
  context.recordEdit(async () => {
    const caption = context.createText();
    const id = await createEvidence(context.store, {
      ...(await pickTarget(context)),
      kind: "text",
      text: "Observed",
      caption,
    });
    return [createEntry("evidence", id, "text", caption)];
  });

export const takePhoto: Operation = (context) =>
  context.recordEdit(async () => {
    const { app, platform, index: deviceIndex } = context.device;
    const content = buildPhotoContent(context.createText());
    const id = await app.media.savePhoto(
      await pickTarget(context),
      platform.files.addCacheFile(content),
    );
    context.simulation.journal.photos.set(id, { deviceIndex, content });
  });

export const editCaption: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = context.pickLiveRecord(context.device.records.evidence);
    const caption = context.createText();
    const revisionId = context.pickRevisionId(id);
    await reviseEvidence(context.store, { id, caption, revisionId });
    return [createEntry("evidence", id, "text", caption)];
  });

export const removeEvidence: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = context.pickLiveRecord(context.device.records.evidence);
    await deleteEvidence(context.store, id);
    return [createDeleteEntry("evidence", id)];
  });
