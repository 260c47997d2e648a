import {
  createCapturedEvidence,
  type NewEvidence,
} from "@/database/repositories/evidence";
import { getMediaFile } from "@/database/repositories/media";
import type { Evidence, EvidenceFile } from "@/domain/records";
import type { ImageFile } from "@/platform/media/ImageProcessor";

import type { MediaContext } from "./MediaContext";
import { MediaError } from "./MediaError";
import type { PendingCapture } from "./pendingCaptures";
import {
  MAX_AUDIO_DURATION_SEC,
  MAX_VIDEO_DURATION_SEC,
  QUALITY_PRESETS,
} from "./quality";

type Capture = Pick<EvidenceFile, "mimeType" | "width" | "height"> & {
  uri: string;
};

/** The file is stored first, so that no record ever lacks its file. */
async function storeEvidenceFile(
  { platform: { files }, storage, store }: MediaContext,
  { uri, mimeType, width, height }: Capture,
  fields: NewEvidence & { id: string },
): Promise<string> {
  const { id } = fields;
  const file = {
    mimeType,
    width,
    height,
    byteSize: await files.getCacheFileSize(uri),
    sha256: await files.hashCacheFile(uri),
  };
  await storage.storeFile(id, uri, file);
  try {
    return await createCapturedEvidence(store, { ...fields, file });
  } catch (error) {
    await storage.deleteFiles(id);
    throw error;
  }
}

function saveImage(
  context: MediaContext,
  image: ImageFile,
  fields: Omit<NewEvidence, "kind"> & { id: string },
): Promise<string> {
  return storeEvidenceFile(
    context,
    { ...image, mimeType: "image/jpeg" },
    { ...fields, kind: "photo" },
  ).finally(() => context.platform.files.deleteCacheFile(image.uri));
}

async function savePhoto(
  context: MediaContext,
  { id, target, uri }: PendingCapture,
): Promise<void> {
  const { photo } = QUALITY_PRESETS[context.getQuality()];
  const image = await context.storage.encodeJpeg(uri, photo);
  await saveImage(context, image, { ...target, id });
}

export function saveAnnotatedPhoto(
  context: MediaContext,
  { id, auditId, questionId, actionId, findingId, caption }: Evidence,
  image: ImageFile,
): Promise<string> {
  const fields = { auditId, questionId, actionId, findingId, caption };
  return saveImage(context, image, {
    ...fields,
    id: context.store.createId(),
    annotatedOf: id,
  });
}

async function saveRecording(
  context: MediaContext,
  capture: PendingCapture,
): Promise<void> {
  const { id, target, uri, mimeType } = capture;
  const durationMs =
    capture.durationMs ?? (await context.platform.readDurationMs(uri));
  if (durationMs === null) {
    throw new MediaError("unplayable_recording", `Capture ${id} is incomplete`);
  }
  const kind = mimeType.startsWith("video/") ? "video" : "audio";
  const durationSec = Math.min(
    Math.round(durationMs / 1000),
    kind === "video" ? MAX_VIDEO_DURATION_SEC : MAX_AUDIO_DURATION_SEC,
  );
  await storeEvidenceFile(
    context,
    { uri, mimeType, width: null, height: null },
    { ...target, id, kind, durationSec },
  );
}

/**
 * Deletes the capture's file only once it is evidence. A decoder can fail on
 * an intact file, for example when memory is low.
 */
export async function savePendingCapture(
  context: MediaContext,
  capture: PendingCapture,
): Promise<string> {
  const { platform, store, logError } = context;
  const save = capture.mimeType === "image/jpeg" ? savePhoto : saveRecording;
  // A kill can come between the commit and the deletion.
  if (!(await getMediaFile(store, capture.id))) await save(context, capture);
  await platform.files.deleteCacheFile(capture.uri).catch(logError);
  return capture.id;
}

/** A capture that fails does not stop the later ones. */
export async function saveAllPendingCaptures(
  context: MediaContext,
): Promise<number> {
  const captures = await context.pendingCaptures.list();
  const errors: unknown[] = [];
  for (const capture of captures) {
    await savePendingCapture(context, capture).catch((error: unknown) =>
      errors.push(error),
    );
  }
  if (errors.length > 0) throw errors[0];
  return captures.length;
}

export async function discardPendingCaptures(
  { platform, pendingCaptures }: MediaContext,
  ids: string[],
): Promise<void> {
  for (const { id, uri } of await pendingCaptures.list()) {
    if (ids.includes(id)) await platform.files.deleteCacheFile(uri);
  }
}
