import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Byline } from "@/common/components/Byline";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import type { Finding } from "@/domain/records";

interface RevisionSummaryProps {
  revision: Finding["revisions"][number];
  isCurrent?: boolean;
}

export function RevisionSummary({
  revision,
  isCurrent = false,
}: RevisionSummaryProps): ReactNode {
  const { t } = useTranslation("findings");
  return (
    <Column gap={6}>
      <Row wrap>
        {isCurrent && <Badge label={t("currentRevision")} tone="primary" />}
        <SeverityBadge severity={revision.severity} />
        <Byline userId={revision.createdBy} timestamp={revision.createdAt} />
      </Row>
      <Text selectable>{revision.description}</Text>
    </Column>
  );
}
