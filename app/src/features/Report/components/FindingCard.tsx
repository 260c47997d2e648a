import { memo, type ReactNode } from "react";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";

import { useTextContext } from "../hooks/useTextContext";
import type { ReportFinding } from "../services/reportModel";
import { describeSubject, listActionTexts } from "../services/reportText";
import { EvidenceList } from "./EvidenceList";
import { TextBlock } from "./TextBlock";

export const FindingCard = memo(function FindingCard({
  finding,
}: {
  finding: ReportFinding;
}): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const styles = useStyles();
  const clause = finding.question?.clause ?? "";
  return (
    <Card gap={10} style={styles.card}>
      <Row wrap>
        <Text role="heading" variant="heading">
          {finding.reference}
        </Text>
        <SeverityBadge severity={finding.severity} />
        {clause !== "" && <Badge label={t("common:clause", { clause })} />}
        {finding.isRepeat && (
          <Badge label={t("repeat")} tone="primary" icon="repeat" />
        )}
      </Row>
      <Column gap={4}>
        <Text variant="caption" tone="muted">
          {describeSubject(finding, context)}
        </Text>
        <Text variant="bodyStrong">{finding.description}</Text>
      </Column>
      <EvidenceList evidence={finding.evidence} />
      {finding.actions.map((action) => (
        <Column key={action.id} gap={8} style={styles.action}>
          {listActionTexts(action, context).map((block) => (
            <TextBlock key={block.label} {...block} />
          ))}
        </Column>
      ))}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: { marginBottom: 12 },
  action: {
    backgroundColor: colors.inset,
    borderRadius: radii.field,
    padding: 14,
  },
}));
