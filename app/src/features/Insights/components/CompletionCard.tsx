import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/common/components/IconTile";
import type { ChartSegment } from "@/common/components/ProgressBar";
import { ProgressRing } from "@/common/components/ProgressRing";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useSystems } from "@/common/hooks/companyQueries";
import { categoryIcons } from "@/common/theme/appearances";
import { calculateCompletion, type Completion } from "@/domain/insights";

import { useOpenList } from "../hooks/useOpenList";
import type { Insights } from "../services/loadInsights";
import { ChartCard } from "./ChartCard";
import { BarRow } from "./charts/BarRow";
import { Legend } from "./charts/Legend";

const STATES = [
  { name: "finished", tone: "positive" },
  { name: "inProgress", tone: "primary" },
  { name: "overdue", tone: "warning" },
] as const;

function toSegments(completion: Completion): ChartSegment[] {
  return STATES.map(({ name, tone }) => ({ tone, value: completion[name] }));
}

export function CompletionCard({
  insights: { filter, audits, today },
}: {
  insights: Insights;
}): ReactNode {
  const { t } = useTranslation(["insights", "common"]);
  const openList = useOpenList(filter);
  const overall = calculateCompletion(audits, today);
  const rows = (useSystems().data ?? [])
    .map((system) => ({
      system,
      completion: calculateCompletion(
        audits.filter(({ systemId }) => systemId === system.id),
        today,
      ),
    }))
    .filter(({ completion }) => completion.total > 0);
  return (
    <ChartCard title={t("completion.title")}>
      <Row wrap gap={24}>
        <ProgressRing
          segments={toSegments(overall)}
          total={overall.total}
          size={112}
        >
          <Text variant="figure" allowFontScaling={false}>
            {t("common:percent", {
              value: Math.floor((overall.finished * 100) / overall.total),
            })}
          </Text>
        </ProgressRing>
        <Legend
          entries={STATES.map(({ name, tone }) => ({
            tone,
            label: t(`completion.${name}`),
            valueText: String(overall[name]),
          }))}
        />
      </Row>
      <Column gap={12}>
        {rows.map(({ system, completion }) => (
          <BarRow
            key={system.id}
            leading={<IconTile icon={categoryIcons[system.category]} />}
            title={system.name}
            valueText={t("common:countOfTotal", {
              count: completion.finished,
              total: completion.total,
            })}
            summary={t("completion.summary", {
              ...completion,
              system: system.name,
            })}
            segments={toSegments(completion)}
            total={completion.total}
            onPress={() =>
              openList(
                t("completion.audits"),
                { kind: "audits" },
                { systemId: system.id },
              )
            }
          />
        ))}
      </Column>
    </ChartCard>
  );
}
