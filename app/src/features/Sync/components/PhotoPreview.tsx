import type { ReactNode } from "react";

import type { components } from "@/api/schema.gen";
import { Row } from "@/common/components/Stack";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { getMediaFile } from "@/database/repositories/media";
import { EvidenceThumbnail } from "@/features/Evidence";

interface PhotoPreviewProps {
  payload: components["schemas"]["EvidencePayload"];
}

/** Shows the photo of a change, which may have no evidence record. */
export function PhotoPreview({ payload }: PhotoPreviewProps): ReactNode {
  const media = useStoreQuery({
    key: ["mediaFile", payload.id],
    auditId: payload.auditId,
    entities: ["media"],
    read: (store) => getMediaFile(store, payload.id),
  }).data;
  if (!media) return null;
  const serverFields = {
    remoteKey: null,
    revisions: [],
    createdBy: "",
    createdAt: payload.updatedAt,
    deleted: false,
  };
  return (
    <Row>
      <EvidenceThumbnail evidence={{ ...payload, ...serverFields, media }} />
    </Row>
  );
}
