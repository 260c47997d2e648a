// Checked against the journal once every device has synced without faults.
import { listPendingMedia } from "@/database/repositories/media";
import type { Change } from "@/domain/records";

import type { Edit } from "../Journal";
import type { SimulatedDevice } from "../SimulatedDevice";
import type { Simulation } from "../Simulation";
import {
  includesEntry,
  indexValues,
  listChangeEntries,
  listHistoryEntries,
} from "../values";
import { assertInvariant, assertInvariantEqual } from "./assertInvariant";

const CLOCK_TOLERANCE_MS = 5000;

function listQueuedEntries({ queue }: SimulatedDevice) {
  return queue.flatMap(({ change }) => listChangeEntries(change));
}

function isSuperseded(edit: Edit, laterEdits: Edit[]): boolean {
  return laterEdits.some(
    ({ key, deviceIndex, previousValue }) =>
      key === edit.key &&
      (deviceIndex === edit.deviceIndex || previousValue === edit.value),
  );
}

/** A device's per-save History does not count, because it is evicted. */
function checkNoEditLost({ server, devices, journal }: Simulation): void {
  const getValue = indexValues(server.records);
  const readableEntries = [
    ...listHistoryEntries(server.records),
    ...devices.flatMap(listQueuedEntries),
  ];
  journal.edits.forEach((edit, index) => {
    const isKept =
      getValue(edit.key) === edit.value ||
      includesEntry(readableEntries, edit) ||
      isSuperseded(edit, journal.edits.slice(index + 1));
    const number = edit.recordKey.startsWith("finding/") ? 7 : 2;
    assertInvariant(number, isKept, "an edit is lost", edit);
  });
}

function checkChangeLog(
  { devices, journal }: Simulation,
  changeLog: ReadonlyMap<string, boolean>,
): void {
  // Only a removed member still has pending changes.
  const pendingIds = devices.flatMap((it) =>
    it.listPending().map((it) => it.id),
  );
  for (const id of journal.changeIds) {
    const isLogged = changeLog.has(id) || pendingIds.includes(id);
    assertInvariant(3, isLogged, `change ${id} is not in the change log`);
  }
}

function checkAnswers(
  { server, journal }: Simulation,
  changeLog: ReadonlyMap<string, boolean>,
): void {
  const { answers, lateChanges } = server.records;
  const getValue = indexValues(server.records);
  const isAccepted = ({ changeId }: Edit): boolean =>
    changeLog.get(changeId) === true ||
    lateChanges.some(({ id, appliedAt }) => id === changeId && appliedAt);

  for (const { id, rev } of answers) {
    const edits = journal.edits
      .filter((edit) => edit.recordKey === `answer/${id}` && isAccepted(edit))
      .sort((left, right) => left.timeMs - right.timeMs);
    const changeCount = new Set(edits.map(({ changeId }) => changeId)).size;
    const message = `answer ${id} has rev=${rev} after ${changeCount} changes`;
    assertInvariant(3, rev <= changeCount, message);

    const latest = edits.at(-1);
    const winner = edits.findLast(({ key, value }) => getValue(key) === value);
    assertInvariant(
      5,
      !latest || latest.timeMs - (winner?.timeMs ?? 0) <= CLOCK_TOLERANCE_MS,
      "an older edit won",
      { winner, latest },
    );
  }
}

/** Each photo that the server declares must download with its content. */
async function checkPhotos({ server, journal, devices }: Simulation) {
  const { evidence, lateChanges } = server.records;
  const lateIds = lateChanges
    .map(({ changeJson }) => JSON.parse(changeJson) as Change)
    .flatMap(({ op, entityId }) => (op === "upsert" ? entityId : []));

  for (const [id, { deviceIndex, content }] of journal.photos) {
    const record = evidence.find((item) => item.id === id);
    const author = devices[deviceIndex];
    if (!author || (record ? record.deleted : !lateIds.includes(id))) continue;
    const actual = await server.observer.downloadFile(id);
    const unsentFiles = await listPendingMedia(author.app.store);
    const isListed = unsentFiles.some(({ evidenceId }) => evidenceId === id);
    if (author.role === "removed" && isListed) continue;
    assertInvariantEqual(
      2,
      actual,
      content,
      `photo ${id} is not on the server`,
    );
    assertInvariant(1, !isListed, `photo ${id} is still pending`);
    assertInvariant(1, record?.remoteKey !== null, `photo ${id} has no key`);
  }
}

export async function checkSettledState(simulation: Simulation): Promise<void> {
  const changeLog = await simulation.server.readChangeLog();
  checkNoEditLost(simulation);
  checkChangeLog(simulation, changeLog);
  checkAnswers(simulation, changeLog);
  await checkPhotos(simulation);
}
