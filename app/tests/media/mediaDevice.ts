import { storeServerRecords } from "@/database/replica/rebase";
import { getEvidence, listEvidence } from "@/database/repositories/evidence";
import { changes } from "@/database/schema/local";
import type { Evidence } from "@/domain/records";
import { openMediaService } from "@/media/openMediaService";
import type { MediaQuality } from "@/media/quality";

import { FakeMediaServer } from "../support/fakeMediaServer";
import { createTestMediaPlatform } from "../support/testMediaPlatform";
import { openTestStore, seedAudit, seedRecords } from "../support/testStore";

export const neverAborted = new AbortController().signal;

/** A real store and media service, with files in memory and a started audit. */
export async function createMediaDevice({
  server = new FakeMediaServer(),
  quality = "standard",
}: { server?: FakeMediaServer; quality?: MediaQuality } = {}) {
  const store = await openTestStore();
  const seeded = await seedAudit(store);
  const platform = createTestMediaPlatform();
  const { files } = platform;
  platform.transfer = server.createTransfer(files);
  const reportError = jest.fn();
  const { auditId } = seeded;
  const questionId = seeded.getQuestionId(0);
  const target = { auditId, questionId, findingId: null, actionId: null };

  /** Opens the service again on the same database and files. */
  const openMedia = () =>
    openMediaService({
      platform,
      store,
      api: { baseUrl: "https://api.test", withHeaders: (send) => send({}) },
      directoryName: "workspace",
      keyHex: "ab".repeat(32),
      getQuality: () => quality,
      reportError,
      logError: jest.fn(),
    });
  const media = await openMedia();

  async function requireEvidence(id: string) {
    const evidence = await getEvidence(store, id);
    if (!evidence) throw new Error(`Evidence ${id} does not exist`);
    return evidence;
  }

  async function capturePhoto(content = "photo content") {
    return requireEvidence(
      await media.savePhoto(target, files.addCacheFile(content)),
    );
  }

  async function capturePhotos(count: number) {
    const photos = [];
    for (let index = 0; index < count; index++) {
      photos.push(await capturePhoto(`photo ${String(index).padStart(3)}`));
    }
    return photos;
  }

  /** Leaves the store as an acknowledged push does. */
  async function acknowledgeEvidence() {
    const items = await listEvidence(store, { auditId });
    const evidence = items.map(({ media: _media, ...record }) => record);
    await store.write(async (tx) => {
      await tx.db.delete(changes);
      await storeServerRecords(tx, { evidence });
    });
    return evidence;
  }

  /** Stores a colleague's uploaded evidence as a pull does. */
  function receiveEvidence(records: Evidence[]) {
    return seedRecords(store, {
      evidence: records.map((record) => ({
        ...record,
        auditId,
        questionId,
        remoteKey: record.id,
      })),
    });
  }

  async function readContent(evidence: Evidence, service = media) {
    const uri = await service.createDecryptedCopy(evidence);
    return files.readCacheFile(uri).toString();
  }

  return {
    ...seeded,
    store,
    platform,
    files,
    server,
    media,
    target,
    reportError,
    openMedia,
    requireEvidence,
    capturePhoto,
    capturePhotos,
    acknowledgeEvidence,
    receiveEvidence,
    readContent,
  };
}
