// Checked on a device after each of its edits and syncs.
import { COLLECTIONS, getRecordKey } from "@/database/replica/recordTables";
import { listAudits } from "@/database/repositories/auditQueries";
import type { Change, Records, SyncedRecord } from "@/domain/records";

import type { SimulatedDevice } from "../SimulatedDevice";
import { indexValues, listChangeEntries, listCurrentEntries } from "../values";
import { assertInvariant, assertInvariantEqual } from "./assertInvariant";

/** A patch or a delete has nothing to show once its record is unreadable. */
function needsRecord(change: Change): boolean {
  return change.op === "delete" || "base" in change.payload;
}

export function checkPendingEditsDisplayed(device: SimulatedDevice): void {
  const recordKeys = new Set(
    listCurrentEntries(device.records).map(({ recordKey }) => recordKey),
  );
  const entries = device
    .listPending()
    .filter(({ id }) => device.unsettledIds.has(id))
    .flatMap(({ change }) =>
      listChangeEntries(change).filter(
        ({ recordKey }) => recordKeys.has(recordKey) || !needsRecord(change),
      ),
    );
  const latestValues = new Map(entries.map(({ key, value }) => [key, value]));
  const getValue = indexValues(device.records);
  for (const [key, value] of latestValues) {
    const message = `device ${device.index} hides the pending edit of ${key}`;
    assertInvariantEqual(4, getValue(key), value, message);
  }
}

function listReadableAuditIds(
  { role, user }: SimulatedDevice,
  server: Records,
): (string | null)[] {
  if (role === "removed") return [];
  const assignedAudits = server.audits.filter(
    ({ auditorIds }) => role === "planner" || auditorIds.includes(user.id),
  );
  const ownedActions = server.actions.filter(
    ({ ownerId, deleted }) => ownerId === user.id && !deleted,
  );
  return [
    ...assignedAudits.flatMap((audit) => [audit.id, audit.previousAuditId]),
    ...ownedActions.map(({ auditId }) => auditId),
  ];
}

function indexRecords(records: SyncedRecord[]): Map<string, SyncedRecord> {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Holds after a sync during which nothing else happened. */
export async function checkDeviceEqualsServer(
  device: SimulatedDevice,
  server: Records,
): Promise<void> {
  const name = `device ${device.index}`;
  const auditIds = listReadableAuditIds(device, server);
  const isReadable = (record: SyncedRecord): boolean => {
    if ("auditId" in record) return auditIds.includes(record.auditId);
    return !("auditorIds" in record) || auditIds.includes(record.id);
  };

  assertInvariantEqual(1, device.listPending(), [], `${name} has a queue`);
  for (const collection of COLLECTIONS) {
    const actual = indexRecords(device.records[collection]);
    const expected = indexRecords(server[collection]);
    for (const record of actual.values()) {
      const message = `${name} holds unreadable ${collection}`;
      assertInvariant(9, isReadable(record), message, record);
    }
    for (const [key, record] of new Map([...actual, ...expected])) {
      if (isReadable(record)) {
        const message = `${name} differs from the server in ${collection}`;
        assertInvariantEqual(1, actual.get(key), expected.get(key), message);
      }
    }
  }
  for (const { id, status } of await listAudits(device.app.store)) {
    assertInvariantEqual(
      8,
      status,
      server.audits.find((audit) => audit.id === id)?.status,
      `${name} shows the wrong status for audit ${id}`,
    );
  }
}

/** A removed member keeps only what their own pending changes produce. */
export function checkRemovedDevice(device: SimulatedDevice): void {
  const changes = device.listPending().map(({ change }) => change);
  const pendingKeys = changes.flatMap((change) =>
    needsRecord(change) || change.entity.startsWith("audit")
      ? []
      : change.entityId,
  );
  const createdAuditIds = changes.flatMap((change) =>
    change.entity === "audit" && !needsRecord(change) ? change.entityId : [],
  );
  const allowedKeys = new Set([...pendingKeys, ...createdAuditIds]);
  for (const collection of COLLECTIONS) {
    for (const [key, record] of indexRecords(device.records[collection])) {
      const message = `removed device ${device.index} holds ${collection}`;
      assertInvariant(9, allowedKeys.has(key), message, record);
    }
  }
}
