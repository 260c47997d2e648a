import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Banner } from "@/common/components/Banner";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useAudit, useFindings } from "@/common/hooks/auditQueries";
import { severityTones } from "@/common/theme/appearances";
import { useTheme } from "@/common/theme/theme";
import type { ActionItem } from "@/database/repositories/actions";

/** The finding that an action answers. */
export function SourceFindingCard({
  action: { auditId, findingId, finding },
}: {
  action: ActionItem;
}): ReactNode {
  const { t } = useTranslation(["actions", "common"]);
  const { tones } = useTheme().colors;
  const question = useAudit(auditId).data?.checklist.questionsById.get(
    finding.questionId ?? "",
  );
  const reference = useFindings(auditId).data?.find(
    ({ id }) => id === findingId,
  )?.reference;
  return (
    <Card gap={8}>
      <Row wrap>
        <Icon name="flag" color={tones[severityTones[finding.severity]].text} />
        <Text role="heading" variant="heading">
          {t("detail.finding")}
        </Text>
        <Text variant="caption" tone="muted">
          {reference}
        </Text>
        <SeverityBadge severity={finding.severity} />
        {question?.clause ? (
          <Badge label={t("common:clause", { clause: question.clause })} />
        ) : null}
      </Row>
      {finding.deleted && (
        <Banner tone="warning" message={t("detail.findingDeleted")} />
      )}
      <Text selectable variant="bodyStrong">
        {finding.description}
      </Text>
      {question && (
        <Text variant="caption" tone="muted">
          {[
            t("common:questionNumber", { number: question.number }),
            question.text,
          ].join(" · ")}
        </Text>
      )}
    </Card>
  );
}
