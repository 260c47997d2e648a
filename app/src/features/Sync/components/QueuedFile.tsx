import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { ProgressBar } from "@/common/components/ProgressBar";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { MediaFile } from "@/database/repositories/media";
import { EvidenceThumbnail, useEvidence } from "@/features/Evidence";

import { QueueCard } from "./QueueCard";

const BYTES_PER_MEGABYTE = 1_000_000;

interface QueuedFileProps {
  mediaFile: MediaFile;
  hasFailed: boolean;
  onRetry: () => void;
}

export function QueuedFile({
  mediaFile,
  hasFailed,
  onRetry,
}: QueuedFileProps): ReactNode {
  const { t } = useTranslation(["sync", "common"]);
  const { media } = useWorkspace();
  const fraction = useStore(media.progress, (progress) =>
    progress.get(mediaFile.evidenceId),
  );
  const evidence = useEvidence(mediaFile.auditId, mediaFile.evidenceId).data;
  const { mimeType, byteSize } = mediaFile.file;
  const fileType = mimeType.split("/")[0] as "image" | "video" | "audio";
  return (
    <QueueCard
      icon="cloud-upload-outline"
      title={t(`change.file.${fileType}`)}
      caption={
        <Text variant="caption" tone="muted">
          {t("queue.size", {
            megabytes: Math.ceil((byteSize * 10) / BYTES_PER_MEGABYTE) / 10,
          })}
        </Text>
      }
      location={mediaFile}
      problem={hasFailed ? t("queue.failed") : undefined}
      actions={
        hasFailed && (
          <Button
            variant="tonal"
            icon="refresh"
            label={t("common:retry")}
            onPress={onRetry}
          />
        )
      }
    >
      {hasFailed && evidence && (
        <Row>
          <EvidenceThumbnail evidence={evidence} />
        </Row>
      )}
      {fraction !== undefined && (
        <ProgressBar
          label={t("queue.uploading")}
          segments={[{ tone: "primary", value: fraction }]}
          total={1}
        />
      )}
    </QueueCard>
  );
}
