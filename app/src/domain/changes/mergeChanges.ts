import type { Change } from "../records";

function mergeFieldPatches<
  Patch extends { fields: object; base?: object; baseAt?: string },
>(earlier: Patch, later: Patch): Patch {
  return {
    ...later,
    fields: { ...earlier.fields, ...later.fields },
    base: earlier.base && { ...later.base, ...earlier.base },
    baseAt: earlier.baseAt,
  };
}

/**
 * Returns one change with the effect of two consecutive changes, or null if
 * both must be sent. `earlier` must never have been sent.
 */
export function mergeChanges(earlier: Change, later: Change): Change | null {
  if (
    earlier.entityId !== later.entityId ||
    earlier.op === "delete" ||
    later.op === "delete"
  ) {
    return null;
  }
  if (earlier.entity === "answer" && later.entity === "answer") {
    return { ...earlier, payload: { ...earlier.payload, ...later.payload } };
  }
  if (earlier.entity === "audit" && later.entity === "audit") {
    const payload = mergeFieldPatches(earlier.payload, later.payload);
    return { ...earlier, payload };
  }
  // A status change stays separate, because the server records who made it.
  if (
    earlier.entity === "action" &&
    later.entity === "action" &&
    later.payload.fields.status === undefined
  ) {
    const payload = mergeFieldPatches(earlier.payload, later.payload);
    return { ...earlier, payload };
  }
  const isSameRevision =
    "revisionId" in earlier.payload &&
    "revisionId" in later.payload &&
    earlier.payload.revisionId === later.payload.revisionId;
  return isSameRevision ? { ...later, id: earlier.id } : null;
}
