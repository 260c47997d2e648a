import { pickFields } from "../fieldPatch";
import type {
  ActionFields,
  Answer,
  AuditFields,
  Change,
  Evidence,
  Finding,
  SyncedRecord,
} from "../records";
import { getEditTimestamp } from "../time";

/**
 * Returns a rejected `change` as if it were made at `timestamp` on the
 * `displayed` record. A Close keeps the hash that its author reviewed.
 */
export function rebaseChange(
  change: Change,
  displayed: SyncedRecord | null,
  timestamp: string,
): Change {
  if (change.op === "delete" || displayed === null) {
    return change;
  }
  const patchTimes = { baseAt: timestamp, updatedAt: timestamp };
  switch (change.entity) {
    case "answer": {
      const { rev, updatedAt } = displayed as Answer;
      const payload = {
        ...change.payload,
        baseRev: rev,
        updatedAt: getEditTimestamp(timestamp, updatedAt),
        reviewed: false,
      };
      return { ...change, payload };
    }
    case "audit": {
      const base = pickFields(displayed as AuditFields, change.payload.fields);
      return { ...change, payload: { ...change.payload, base, ...patchTimes } };
    }
    case "action": {
      const base = pickFields(displayed as ActionFields, change.payload.fields);
      const payload = { ...change.payload, base, ...patchTimes };
      return { ...change, payload };
    }
    case "finding":
    case "evidence": {
      const newest = (displayed as Finding | Evidence).revisions.at(-1);
      const updatedAt = getEditTimestamp(timestamp, newest?.createdAt);
      return { ...change, payload: { ...change.payload, updatedAt } } as Change;
    }
    default:
      return change;
  }
}
