import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { radii } from "@/common/theme/tokens";
import type { Statistics } from "@/domain/progress";

import { Card } from "./Card";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { ResultRing } from "./ResultProgress";
import { Column } from "./Stack";
import { Text } from "./Text";

interface StatisticProps {
  label: string;
  icon: IconName;
  tone: ToneName;
  value: number | string;
  suffix?: string;
}

function Statistic({
  label,
  icon,
  tone,
  value,
  suffix = "",
}: StatisticProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}${suffix}`}
      style={styles.statistic}
    >
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <Text variant="figure">
          {value}
          <Text variant="bodyStrong" tone="muted">
            {suffix}
          </Text>
        </Text>
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      </Column>
    </View>
  );
}

interface StatisticsCardProps {
  statistics: Statistics;
  findingCount: number;
}

export function StatisticsCard({
  statistics: { progress, score },
  findingCount,
}: StatisticsCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScored = score.max > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <ResultRing progress={progress} />
      </View>
      <View style={styles.grid}>
        <View style={styles.pair}>
          <Statistic
            label={t("result.none")}
            icon="circle-outline"
            tone="primary"
            value={progress.toDo}
          />
          <Statistic
            label={t("result.na")}
            icon="minus"
            tone="neutral"
            value={progress.na}
          />
        </View>
        <View style={styles.pair}>
          <Statistic
            label={t("result.positive")}
            icon="check"
            tone="positive"
            value={progress.positive}
          />
          <Statistic
            label={t("result.negative")}
            icon="close"
            tone="negative"
            value={progress.negative}
          />
        </View>
        <View style={styles.pair}>
          <Statistic
            label={t("findings")}
            icon="flag"
            tone="warning"
            value={findingCount}
          />
          <Statistic
            label={t("score")}
            icon="star"
            tone="information"
            value={isScored ? score.total : "–"}
            suffix={isScored ? t("outOf", { max: score.max }) : undefined}
          />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, isWide, isLarge }) => {
  // A small tablet's side pane leaves the card little more than a phone's width.
  const isNarrow = isPhone || (isWide && !isLarge);
  return {
    card: {
      alignItems: "center",
      flexDirection: isNarrow ? "column" : "row",
      gap: isNarrow ? 12 : 24,
    },
    ring: { padding: 8 },
    grid: {
      ...(isNarrow ? { alignSelf: "stretch" } : { flex: 1 }),
      flexDirection: isNarrow ? "column" : "row",
      gap: 10,
    },
    pair: isNarrow
      ? { flexDirection: "row", flexWrap: "wrap", gap: 10 }
      : { flex: 1, gap: 10 },
    statistic: {
      alignItems: "center",
      backgroundColor: colors.background,
      borderRadius: radii.button,
      flexBasis: isNarrow ? 140 : "auto",
      flexDirection: "row",
      flexGrow: 1,
      gap: isPhone ? 8 : 12,
      padding: isPhone ? 10 : 12,
    },
  };
});
