import type { components } from "@/api/schema.gen";
import type { LocalStore } from "@/database/LocalStore";
import {
  type EvidenceItem,
  getEvidence,
} from "@/database/repositories/evidence";
import { getMediaFile } from "@/database/repositories/media";

export type EvidencePayload = components["schemas"]["EvidencePayload"];

/** The evidence of a change. A rejected or late change may have no record. */
export async function readChangeEvidence(
  store: LocalStore,
  payload: EvidencePayload,
): Promise<EvidenceItem> {
  const record = await getEvidence(store, payload.id);
  return {
    ...payload,
    remoteKey: record?.remoteKey ?? null,
    revisions: [],
    createdBy: "",
    createdAt: payload.updatedAt,
    deleted: false,
    media: await getMediaFile(store, payload.id),
  };
}
