import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/common/components/Dialog";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";
import { EvidenceThumbnail, MediaStage } from "@/features/Evidence";

import {
  type EvidencePayload,
  readChangeEvidence,
} from "../services/readChangeEvidence";

/** Opens the file of a change. Key it by the evidence id. */
export function MediaPreview({
  payload,
}: {
  payload: EvidencePayload;
}): ReactNode {
  const { t } = useTranslation("sync");
  const [isOpen, setIsOpen] = useState(false);
  const { data: evidence } = useStoreQuery({
    key: ["changeEvidence", payload],
    auditId: payload.auditId,
    entities: ["evidence", "media"],
    read: (store) => readChangeEvidence(store, payload),
  });
  if (!evidence) return null;
  return (
    <Row gap={12}>
      <EvidenceThumbnail
        evidence={evidence}
        showsUploadStatus={false}
        onPress={() => setIsOpen(true)}
      />
      <Column fill>
        <Text variant="caption" tone="muted">
          {t(payload.kind === "photo" ? "change.viewHint" : "change.playHint")}
        </Text>
      </Column>
      {isOpen && (
        <Dialog
          isFullHeight
          title={t(`change.evidence.${payload.kind}`)}
          maxWidth={READING_MAX_WIDTH}
          onDismiss={() => setIsOpen(false)}
        >
          <MediaStage evidence={evidence} />
        </Dialog>
      )}
    </Row>
  );
}
