import { settleBatch, takeBatch } from "@/database/replica/outgoing";
import { runStartupMaintenance } from "@/database/replica/maintenance";
import { dropHiddenAudits } from "@/database/replica/reset";
import {
  createEvidence,
  deleteEvidence,
} from "@/database/repositories/evidence";
import { listUploadableMedia } from "@/database/repositories/media";
import { countQueue } from "@/database/repositories/queue";

import { openAuditFixture } from "../support/auditFixture";
import { buildPhotoFile } from "../support/recordBuilders";

const DAY_MS = 24 * 60 * 60 * 1000;

async function openPhotoFixture() {
  const clock = { now: Date.now() };
  const { store, getKey } = await openAuditFixture(undefined, {
    role: "auditor",
    now: () => clock.now,
  });
  const evidenceId = await createEvidence(store, {
    ...getKey(0),
    kind: "photo",
    file: buildPhotoFile(),
  });
  const acknowledgeAndUnassign = () =>
    store.write(async (tx) => {
      const batch = await takeBatch(tx, { changeCount: 10, byteCount: 10_000 });
      const results = batch.map(
        ({ change }) => ({ id: change.id, status: "applied" }) as const,
      );
      await settleBatch(tx, batch, results, {});
      await dropHiddenAudits(tx, []);
    });
  return { store, clock, evidenceId, acknowledgeAndUnassign };
}

describe("the unsent file of an unassigned auditor", () => {
  it("counts as pending", async () => {
    const { store, acknowledgeAndUnassign } = await openPhotoFixture();

    await acknowledgeAndUnassign();

    expect(await countQueue(store)).toMatchObject({ pendingCount: 1 });
  });

  it("is uploadable even after the retention period", async () => {
    const { store, clock, evidenceId, acknowledgeAndUnassign } =
      await openPhotoFixture();
    await acknowledgeAndUnassign();

    clock.now += 31 * DAY_MS;
    await store.write(runStartupMaintenance);

    expect(await listUploadableMedia(store)).toMatchObject([{ evidenceId }]);
  });

  it("is not uploadable if its author deleted it", async () => {
    const { store, evidenceId, acknowledgeAndUnassign } =
      await openPhotoFixture();
    await deleteEvidence(store, evidenceId);

    await acknowledgeAndUnassign();

    expect(await listUploadableMedia(store)).toEqual([]);
  });
});
