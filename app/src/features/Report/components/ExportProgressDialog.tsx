import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { ProgressBar } from "@/common/components/ProgressBar";
import { Text } from "@/common/components/Text";

import type { PhotoProgress } from "../hooks/useReportExport";

interface ExportProgressDialogProps {
  progress: PhotoProgress;
  onCancel: () => void;
}

export function ExportProgressDialog({
  progress: { readCount, totalCount },
  onCancel,
}: ExportProgressDialogProps): ReactNode {
  const { t } = useTranslation(["report", "common"]);
  const label = t("export.photoProgress", {
    number: readCount + 1,
    total: totalCount,
  });
  return (
    <Dialog
      title={t("export.preparing")}
      maxWidth={420}
      onDismiss={onCancel}
      actions={
        <Button variant="text" label={t("common:cancel")} onPress={onCancel} />
      }
    >
      <Text tone="muted">{label}</Text>
      <ProgressBar
        label={label}
        segments={[{ tone: "primary", value: readCount }]}
        total={totalCount}
      />
    </Dialog>
  );
}
