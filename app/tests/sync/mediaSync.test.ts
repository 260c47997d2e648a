import { ApiError } from "@/api/ApiError";
import { createEvidence } from "@/database/repositories/evidence";
import {
  listMediaFiles,
  listOrphanedMedia,
  listPendingMedia,
  listUploadableMedia,
  markMediaFailed,
  markMediaUploaded,
  retryUpload,
} from "@/database/repositories/media";
import {
  countQueue,
  discardChanges,
  listQueue,
} from "@/database/repositories/queue";

import { buildEvidence, buildPhotoFile } from "../support/recordBuilders";
import {
  createPushHandler,
  openSyncFixture,
  waitForState,
} from "./syncFixture";

describe("media", () => {
  async function openPhotoFixture(photoCount = 1) {
    const fixture = await openSyncFixture();
    const photo = { ...fixture.getKey(0), kind: "photo" } as const;
    const evidence = Array.from({ length: photoCount }, () =>
      buildEvidence({ ...photo, file: buildPhotoFile() }),
    );
    for (const record of evidence) {
      await createEvidence(fixture.store, record);
    }
    fixture.push.mockImplementation(createPushHandler({ evidence }));
    return { ...fixture, evidenceId: evidence[0]?.id ?? "" };
  }

  test("is not uploadable before the server has its record", async () => {
    const { store } = await openPhotoFixture();

    expect(await listUploadableMedia(store)).toEqual([]);
  });

  test("is uploaded before a sync from the button ends", async () => {
    const { store, engine } = await openPhotoFixture();

    await engine.sync();

    expect((await countQueue(store)).pendingCount).toBe(0);
  });

  /** Starts an upload that ends only when it is aborted. */
  async function startStalledUpload() {
    const fixture = await openPhotoFixture();
    const { engine } = fixture;
    fixture.uploadPendingFiles.mockImplementation(
      (signal) =>
        new Promise((resolve) =>
          signal.addEventListener("abort", () => resolve()),
        ),
    );
    engine.setAutomatic(true);
    await waitForState(engine, (it) => it.isUploading && it.phase === "idle");
    return fixture;
  }

  test("is aborted when the device goes offline", async () => {
    const { engine, uploadPendingFiles } = await startStalledUpload();

    engine.setOnline(false);

    expect(uploadPendingFiles.mock.lastCall?.[0].aborted).toBe(true);
  });

  test("does not hold back answers or the pull while it stalls", async () => {
    const fixture = await startStalledUpload();
    const { engine } = fixture;

    const synced = waitForState(engine, (it) => it.phase === "idle");
    await fixture.saveAnswerAt(0, { result: "positive" });
    await synced;

    expect(await fixture.listChanges()).toEqual([]);
    expect(fixture.pull).toHaveBeenCalledTimes(2);
    expect(engine.getState().isUploading).toBe(true);
  });

  test("has 40 files left after a drop at 60 of 100", async () => {
    const { store, engine, uploadPendingFiles } = await openPhotoFixture(100);
    uploadPendingFiles.mockImplementation(async () => {
      for (const file of (await listUploadableMedia(store)).slice(0, 60)) {
        await markMediaUploaded(store, file.evidenceId);
      }
      throw new ApiError("network");
    });

    await engine.sync();

    expect(await listUploadableMedia(store)).toHaveLength(40);
  });

  test("waits for Retry after 5 failed syncs", async () => {
    const { store, engine, uploadPendingFiles, evidenceId } =
      await openPhotoFixture();
    uploadPendingFiles.mockImplementation(() =>
      markMediaFailed(store, evidenceId),
    );
    for (let index = 0; index < 6; index++) {
      await engine.sync();
    }
    expect(uploadPendingFiles).toHaveBeenCalledTimes(5);
    expect(await listPendingMedia(store)).toMatchObject([{ attempts: 5 }]);
    expect((await countQueue(store)).failedCount).toBe(1);

    await retryUpload(store, evidenceId);

    expect(await listUploadableMedia(store)).toHaveLength(1);
  });

  test.each([
    ["audit_closed", "uploaded"],
    ["not_assigned", "local"],
  ] as const)(
    "of evidence rejected as %s is kept, %s",
    async (reason, uploadState) => {
      const { store, engine, push } = await openPhotoFixture();
      push.mockImplementation(createPushHandler({}, reason));

      await engine.sync();

      expect(await listMediaFiles(store)).toMatchObject([{ uploadState }]);
      expect(await listOrphanedMedia(store)).toEqual([]);
    },
  );

  test("is released when its rejected evidence is discarded", async () => {
    const { store, engine, push } = await openPhotoFixture();
    push.mockImplementation(createPushHandler({}, "not_assigned"));
    await engine.sync();
    const ids = (await listQueue(store)).map((it) => it.id);

    await discardChanges(store, ids);

    expect(await listMediaFiles(store)).toEqual([]);
  });

  test("is uploaded again after the server is restored", async () => {
    const { engine, pull, uploadPendingFiles } = await openPhotoFixture();
    await engine.sync();
    pull.mockRejectedValueOnce(new ApiError("epoch_changed", 409));

    await engine.sync();

    expect(uploadPendingFiles).toHaveBeenCalledTimes(2);
  });
});
