import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpenList } from "../hooks/useOpenList";
import type { Insights } from "../services/loadInsights";
import { ChartCard, EmptyChartCard } from "./ChartCard";
import { BarRow } from "./charts/BarRow";

export function RepeatedFailuresCard({
  insights: { filter, repeatedFailures },
}: {
  insights: Insights;
}): ReactNode {
  const { t } = useTranslation("insights");
  const openList = useOpenList(filter);
  const [mostRepeated] = repeatedFailures;
  const title = t("repeats.title");
  if (!mostRepeated) {
    return (
      <EmptyChartCard
        title={title}
        icon="repeat-off"
        tone="positive"
        message={t("repeats.empty")}
      />
    );
  }
  return (
    <ChartCard title={title}>
      {repeatedFailures.map(
        ({ questionKey, questionText, clause, auditCount: count }) => (
          <BarRow
            key={questionKey}
            title={questionText}
            caption={clause}
            valueText={t("auditCount", { count })}
            summary={t("repeats.summary", {
              question: questionText,
              clause,
              count,
            })}
            segments={[{ tone: "negative", value: count }]}
            total={mostRepeated.auditCount}
            onPress={() =>
              openList(t("repeats.list"), {
                kind: "findings",
                criteria: { failedQuestionKey: questionKey },
              })
            }
          />
        ),
      )}
    </ChartCard>
  );
}
