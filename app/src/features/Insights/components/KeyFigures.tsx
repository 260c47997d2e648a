import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import type { IconName } from "@/common/components/Icon";
import { IconTile } from "@/common/components/IconTile";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import {
  calculateAveragePercent,
  calculateCompletion,
} from "@/domain/insights";

import { useOpenList } from "../hooks/useOpenList";
import type { Insights } from "../services/loadInsights";
import { sumClauseCounts } from "../services/severityCounts";

interface KeyFigureProps {
  label: string;
  valueText: string;
  icon: IconName;
  tone: ToneName;
  onPress: () => void;
}

function KeyFigure({
  label,
  valueText,
  icon,
  tone,
  onPress,
}: KeyFigureProps): ReactNode {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={`${valueText} ${label}`}
        onPress={onPress}
        style={styles.content}
      >
        <IconTile icon={icon} tone={tone} />
        <Column style={styles.text}>
          <Text variant="figure">{valueText}</Text>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Column>
      </Touchable>
    </Card>
  );
}

export function KeyFigures({ insights }: { insights: Insights }): ReactNode {
  const { t } = useTranslation(["insights", "common"]);
  const { filter, today, audits, scoredAudits, overdueActions } = insights;
  const openList = useOpenList(filter);
  const { finished, total } = calculateCompletion(audits, today);
  return (
    <Row wrap gap={16} align="stretch">
      <KeyFigure
        label={t("completion.figure")}
        valueText={t("common:countOfTotal", { count: finished, total })}
        icon="check"
        tone="positive"
        onPress={() => openList(t("completion.audits"), { kind: "audits" })}
      />
      <KeyFigure
        label={t("scores.figure")}
        valueText={
          scoredAudits.length > 0
            ? t("common:percent", {
                value: calculateAveragePercent(scoredAudits),
              })
            : t("scores.none")
        }
        icon="star"
        tone="information"
        onPress={() => openList(t("scores.list"), { kind: "scores" })}
      />
      <KeyFigure
        label={t("common:findings")}
        valueText={String(sumClauseCounts(insights.clauseCounts).total)}
        icon="flag"
        tone="warning"
        onPress={() =>
          openList(t("common:findings"), { kind: "findings", criteria: {} })
        }
      />
      <KeyFigure
        label={t("overdue.title")}
        valueText={String(overdueActions.length)}
        icon="clock-alert-outline"
        tone={overdueActions.length > 0 ? "negative" : "neutral"}
        onPress={() => openList(t("overdue.title"), { kind: "overdueActions" })}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ isLarge, isPhone }) => ({
  card: { flexBasis: isLarge ? "20%" : "40%", flexGrow: 1 },
  content: {
    alignItems: isPhone ? "flex-start" : "center",
    flexDirection: isPhone ? "column" : "row",
    flexGrow: 1,
    gap: isPhone ? 8 : 14,
    padding: 16,
  },
  text: { flexShrink: 1 },
}));
