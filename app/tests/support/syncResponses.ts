import { COLLECTIONS } from "@/database/replica/recordTables";
import type { Records, RejectionReason } from "@/domain/records";
import type { PushRequest, PushResponse, SyncPage } from "@/sync/SyncTransport";

export const EPOCH = "00000000-0000-7000-8000-0000000000e1";

const emptyRecords = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, []]),
) as Record<keyof Records, never[]>;

export function buildPage(fields: Partial<SyncPage> = {}): SyncPage {
  return {
    ...emptyRecords,
    cursor: "2027-01-04T09:00:00.000001Z",
    hasMore: false,
    epoch: EPOCH,
    role: "planner",
    serverTime: new Date().toISOString(),
    ...fields,
  };
}

/** Applies every change of `request`, or rejects each for `reason`. */
export function createPushResponse(
  { changes }: PushRequest,
  records: Partial<Records> = {},
  reason?: RejectionReason,
): PushResponse {
  const status = reason ? "rejected" : "applied";
  return {
    results: changes.map(({ id }) => ({ id, status, reason })),
    records: { ...emptyRecords, ...records },
    epoch: EPOCH,
    serverTime: new Date().toISOString(),
  };
}
