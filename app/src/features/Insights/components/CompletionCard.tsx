import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/common/components/IconTile";
import { Column } from "@/common/components/Stack";
import { StyleSheet } from "react-native";
import { useSystems } from "@/common/hooks/companyQueries";
import { categoryIcons } from "@/common/theme/appearances";
import { calculateCompletion } from "@/domain/insights";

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
      <Column gap={20} style={styles.rows}>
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
            segments={STATES.map(({ name, tone }) => ({
              tone,
              value: completion[name],
            }))}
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
      <Legend
        entries={STATES.map(({ name, tone }) => ({
          tone,
          label: t(`completion.${name}`),
          valueText: String(overall[name]),
        }))}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({ rows: { flexGrow: 1, paddingVertical: 8 } });
