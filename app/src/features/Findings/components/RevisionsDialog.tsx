import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Byline } from "@/common/components/Byline";
import { Dialog } from "@/common/components/Dialog";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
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
  return (
    <Dialog title={t("revisions")} onDismiss={onDismiss}>
      {[...finding.revisions].reverse().map((revision, index) => (
        <Column key={revision.id} gap={6}>
          <Row wrap>
            {index === 0 && (
              <Badge label={t("currentRevision")} tone="primary" />
            )}
            <SeverityBadge severity={revision.severity} />
            <Byline
              userId={revision.createdBy}
              timestamp={revision.createdAt}
            />
          </Row>
          <Text selectable>{revision.description}</Text>
        </Column>
      ))}
    </Dialog>
  );
}
