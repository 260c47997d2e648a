import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Dialog } from "@/common/components/Dialog";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import type { Finding } from "@/domain/records";

interface RevisionsDialogProps {
  finding: Finding;
  onDismiss: () => void;
}

export function RevisionsDialog({
  finding,
  onDismiss,
}: RevisionsDialogProps): ReactNode {
  const { t } = useTranslation("findings");
  const { formatRecentTime } = useFormatter();
  const getMemberName = useMemberName();
  return (
    <Dialog title={t("revisions")} onDismiss={onDismiss}>
      {[...finding.revisions].reverse().map((revision, index) => (
        <Column key={revision.id} gap={6}>
          <Row wrap>
            {index === 0 && (
              <Badge label={t("currentRevision")} tone="primary" />
            )}
            <SeverityBadge severity={revision.severity} />
            <Text variant="caption" tone="muted">
              {t("author", {
                name: getMemberName(revision.createdBy),
                time: formatRecentTime(revision.createdAt),
              })}
            </Text>
          </Row>
          <Text selectable>{revision.description}</Text>
        </Column>
      ))}
    </Dialog>
  );
}
