import { type ReactNode, useState } from "react";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { ResultBar } from "@/common/components/ResultProgress";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { resultAppearances } from "@/common/theme/appearances";

import { useTextContext } from "../hooks/useTextContext";
import { ANSWERED_RESULTS, type Report } from "../services/reportModel";
import { joinParts, listConclusions } from "../services/reportText";
import { TextBlock } from "./TextBlock";

const INITIAL_FINDING_COUNT = 3;
const PAGE_SIZE = 20;

export function SigningSummary({ report }: { report: Report }): ReactNode {
  const context = useTextContext();
  const { t, formatter } = context;
  const [visibleCount, setVisibleCount] = useState(INITIAL_FINDING_COUNT);
  const { audit, findings } = report;
  const { progress } = audit;
  const hiddenCount = findings.length - visibleCount;
  return (
    <Card title={t("signing.summary")}>
      <Text variant="caption" tone="muted">
        {joinParts([
          audit.site,
          formatter.formatDateRange(audit.startDate, audit.endDate),
        ])}
      </Text>
      <ResultBar progress={progress} />
      <Row wrap gap={6}>
        {ANSWERED_RESULTS.map((result) => (
          <Badge
            key={result}
            label={`${t(`common:result.${result}`)} ${progress[result]}`}
            tone={resultAppearances[result].tone}
          />
        ))}
      </Row>
      {progress.toDo > 0 && (
        <Banner
          tone="warning"
          message={t("signing.unfinished", { count: progress.toDo })}
        />
      )}
      {findings.length === 0 && <Text tone="muted">{t("noFindings")}</Text>}
      {findings.slice(0, visibleCount).map((finding) => (
        <Column key={finding.id} gap={4}>
          <Row wrap>
            <Text variant="label">{finding.reference}</Text>
            <SeverityBadge severity={finding.severity} />
          </Row>
          <Text>{finding.description}</Text>
        </Column>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="tonal"
          label={t("signing.moreFindings", {
            count: Math.min(hiddenCount, PAGE_SIZE),
          })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {listConclusions(report, context).map((block) => (
        <TextBlock key={block.label} {...block} />
      ))}
    </Card>
  );
}
