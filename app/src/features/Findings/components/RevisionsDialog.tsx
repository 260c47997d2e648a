import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/common/components/Dialog";
import type { Finding } from "@/domain/records";

import { RevisionSummary } from "./RevisionSummary";

interface RevisionsDialogProps {
  finding: Finding;
  onDismiss: () => void;
}

export function RevisionsDialog({
  finding,
  onDismiss,
}: RevisionsDialogProps): ReactNode {
  const { t } = useTranslation("findings");
  return (
    <Dialog title={t("revisions")} onDismiss={onDismiss}>
      {[...finding.revisions].reverse().map((revision, index) => (
        <RevisionSummary
          key={revision.id}
          revision={revision}
          isCurrent={index === 0}
        />
      ))}
    </Dialog>
  );
}
