import type { MediaType } from "@/domain/records";
import type { FileStore } from "@/platform/media/FileStore";

import type { EvidenceTarget } from "./MediaService";
import { EXTENSIONS } from "./mediaStorage";

/** A photo or a recording that is not evidence yet. */
export interface PendingCapture {
  /** The id that its evidence gets, so that a repeated save adds nothing. */
  id: string;
  target: EvidenceTarget;
  mimeType: MediaType;
  /** Null for a photo, and for a recording whose process was killed. */
  durationMs: number | null;
  uri: string;
}

/**
 * The captures of one workspace. A file's name holds all of its metadata, so
 * `add` is a single rename: it is atomic and succeeds on a full disk.
 */
export interface PendingCaptures {
  /** Moves the cache file at `capture.uri` and returns the moved capture. */
  add(capture: PendingCapture): Promise<PendingCapture>;
  /** Oldest first. */
  list(): Promise<PendingCapture[]>;
}

export function findMediaType(fileName: string): MediaType | undefined {
  return (Object.keys(EXTENSIONS) as MediaType[]).find((mimeType) =>
    fileName.endsWith(`.${EXTENSIONS[mimeType]}`),
  );
}

function formatFileName(capture: PendingCapture): string {
  const { id, target, mimeType, durationMs } = capture;
  const fields = [
    id,
    target.auditId,
    target.questionId,
    target.findingId,
    target.actionId,
    durationMs === null ? null : Math.round(durationMs),
  ];
  return `${fields.join("_")}.${EXTENSIONS[mimeType]}`;
}

function parseFileName(name: string, uri: string): PendingCapture | null {
  const [id, auditId, questionId, findingId, actionId, durationMs] = name
    .split(/[_.]/)
    .map((field) => field || null);
  const mimeType = findMediaType(name);
  if (!id || !auditId || !mimeType) return null;
  return {
    id,
    target: {
      auditId,
      questionId: questionId ?? null,
      findingId: findingId ?? null,
      actionId: actionId ?? null,
    },
    mimeType,
    durationMs: durationMs ? Number(durationMs) : null,
    uri,
  };
}

export function createPendingCaptures(
  files: FileStore,
  directory: string,
): PendingCaptures {
  return {
    async add(capture) {
      const path = `${directory}/${formatFileName(capture)}`;
      return { ...capture, uri: await files.retainFile(capture.uri, path) };
    },
    async list() {
      return (await files.listRetainedFiles(directory))
        .flatMap(({ name, uri }) => parseFileName(name, uri) ?? [])
        .sort((left, right) => (left.id < right.id ? -1 : 1));
    },
  };
}
