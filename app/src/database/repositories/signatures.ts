import { and, eq, not } from "drizzle-orm";

import type { Signature } from "@/domain/records";
import { parseRequiredText, TEXT_LIMITS } from "@/domain/text";

import type { LocalStore } from "../LocalStore";
import { queueChange, queueDelete } from "../replica/queueChange";
import { signatures } from "../schema/records";
import type { Transaction } from "../Transaction";
import { requireEditableAudit, requireLiveRecord } from "./guards";

const MAX_IMAGE_LENGTH = 700_000;

/** `contentHash` is the hash of what the signer saw. */
export type NewSignature = Pick<
  Signature,
  "auditId" | "operatorName" | "operatorRole" | "imagePngBase64" | "contentHash"
>;

export function selectSignatures(
  tx: Transaction,
  auditId: string,
): Promise<Signature[]> {
  return tx.db
    .select()
    .from(signatures)
    .where(and(eq(signatures.auditId, auditId), not(signatures.deleted)))
    .orderBy(signatures.id);
}

export function listSignatures(
  store: LocalStore,
  auditId: string,
): Promise<Signature[]> {
  return store.read((tx) => selectSignatures(tx, auditId));
}

/** Returns the id of the new signature. */
export function addSignature(
  store: LocalStore,
  input: NewSignature,
): Promise<string> {
  const parseField = (name: keyof NewSignature, limit: number): string =>
    parseRequiredText(name, input[name], limit);

  return store.write(async (tx) => {
    await requireEditableAudit(tx, input.auditId);
    const id = tx.createId();
    await queueChange(tx, null, {
      entity: "signature",
      entityId: id,
      op: "upsert",
      payload: {
        id,
        auditId: input.auditId,
        operatorName: parseField("operatorName", TEXT_LIMITS.name),
        operatorRole: parseField("operatorRole", TEXT_LIMITS.name),
        imagePngBase64: parseField("imagePngBase64", MAX_IMAGE_LENGTH),
        contentHash: input.contentHash,
        signedAt: tx.timestamp,
      },
    });
    return id;
  });
}

export function deleteSignature(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    const signature = await requireLiveRecord(tx, "signatures", id);
    await requireEditableAudit(tx, signature.auditId);
    await queueDelete(tx, "signature", signature, signature.auditId);
  });
}
