import {
  createEvidence,
  type NewEvidence,
} from "@/database/repositories/evidence";
import type { Evidence, EvidenceFile } from "@/domain/records";
import type { ImageFile } from "@/platform/media/imageProcessor";
import type { Recording } from "@/platform/media/recorders";

import type { MediaContext } from "./MediaContext";
import type { EvidenceTarget } from "./MediaService";
import {
  MAX_AUDIO_DURATION_SEC,
  MAX_VIDEO_DURATION_SEC,
  QUALITY_PRESETS,
} from "./quality";

type Capture = Pick<EvidenceFile, "mimeType" | "width" | "height"> & {
  uri: string;
};

/** The file is stored first, so that no record ever lacks its file. */
async function saveCapture(
  { platform: { files }, storage, store }: MediaContext,
  { uri, mimeType, width, height }: Capture,
  fields: NewEvidence,
): Promise<string> {
  const id = store.createId();
  const file = {
    mimeType,
    width,
    height,
    byteSize: await files.getCacheFileSize(uri),
    sha256: await files.hashCacheFile(uri),
  };
  await storage.storeFile(id, uri, file);
  try {
    return await createEvidence(store, { ...fields, id, file });
  } catch (error) {
    await storage.deleteFiles(id);
    throw error;
  }
}

function saveImage(
  context: MediaContext,
  image: ImageFile,
  fields: Omit<NewEvidence, "kind">,
): Promise<string> {
  return saveCapture(
    context,
    { ...image, mimeType: "image/jpeg" },
    { ...fields, kind: "photo" },
  ).finally(() => context.platform.files.deleteCacheFile(image.uri));
}

export async function savePhoto(
  context: MediaContext,
  target: EvidenceTarget,
  uri: string,
): Promise<string> {
  const { photo } = QUALITY_PRESETS[context.getQuality()];
  const image = await context.storage.encodeJpeg(uri, photo);
  const id = await saveImage(context, image, target);
  await context.platform.files.deleteCacheFile(uri).catch(context.reportError);
  return id;
}

export function saveAnnotatedPhoto(
  context: MediaContext,
  { id, auditId, questionId, actionId, findingId, caption }: Evidence,
  image: ImageFile,
): Promise<string> {
  const fields = { auditId, questionId, actionId, findingId, caption };
  return saveImage(context, image, { ...fields, annotatedOf: id });
}

export async function saveRecording(
  context: MediaContext,
  target: EvidenceTarget,
  { uri, mimeType, durationMs }: Recording,
): Promise<string> {
  const kind = mimeType.startsWith("video/") ? "video" : "audio";
  const durationSec = Math.min(
    Math.round(durationMs / 1000),
    kind === "video" ? MAX_VIDEO_DURATION_SEC : MAX_AUDIO_DURATION_SEC,
  );
  const id = await saveCapture(
    context,
    { uri, mimeType, width: null, height: null },
    { ...target, kind, durationSec },
  );
  await context.platform.files.deleteCacheFile(uri).catch(context.reportError);
  return id;
}
