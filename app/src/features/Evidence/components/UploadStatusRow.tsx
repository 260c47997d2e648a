import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { ProgressBar } from "@/common/components/ProgressBar";
import { Column, Row } from "@/common/components/Stack";
import { runTask } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { EvidenceItem } from "@/database/repositories/evidence";
import { retryUpload } from "@/database/repositories/media";

import { useTransferPercent } from "../hooks/useTransferPercent";
import { getUploadStatus, UPLOAD_APPEARANCES } from "../services/uploadStatus";

export function UploadStatusRow({
  evidence,
}: {
  evidence: EvidenceItem;
}): ReactNode {
  const { t } = useTranslation("evidence");
  const { store, sync } = useWorkspace();
  const status = getUploadStatus(evidence);
  const percent = useTransferPercent(evidence.id);

  async function sendAgain(): Promise<void> {
    await retryUpload(store, evidence.id);
    await sync.sync();
  }

  return (
    <Column gap={8}>
      <Row wrap justify="space-between">
        <Badge label={t(`upload.${status}`)} {...UPLOAD_APPEARANCES[status]} />
        {status === "failed" && (
          <Button
            variant="text"
            label={t("viewer.retryUpload")}
            onPress={() => runTask(sendAgain)}
          />
        )}
      </Row>
      {status === "uploading" && (
        <ProgressBar
          label={t("upload.uploading")}
          segments={[{ tone: "information", value: percent ?? 0 }]}
          total={100}
        />
      )}
    </Column>
  );
}
