import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Progress } from "@/domain/progress";

import { ProgressBar, type ChartSegment } from "./ProgressBar";
import { ProgressRing } from "./ProgressRing";
import { Text } from "./Text";

interface ResultProgressProps {
  progress: Progress;
}

function getResultSegments(progress: Progress): ChartSegment[] {
  return [
    { tone: "positive", value: progress.positive },
    { tone: "negative", value: progress.negative },
    { tone: "neutral", value: progress.na },
  ];
}

function getDoneCount({ total, toDo }: Progress): {
  count: number;
  total: number;
} {
  return { count: total - toDo, total };
}

export function ResultBar({ progress }: ResultProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressBar
      label={t("doneOfTotal", getDoneCount(progress))}
      segments={getResultSegments(progress)}
      total={progress.total}
    />
  );
}

/** "27 of 42". */
export function DoneCount({ progress }: ResultProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="muted">
      {t("countOfTotal", getDoneCount(progress))}
    </Text>
  );
}

export function ResultRing({ progress }: ResultProgressProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressRing segments={getResultSegments(progress)} total={progress.total}>
      <Text variant="figure" allowFontScaling={false} style={styles.percent}>
        {t("percent", { value: progress.percent })}
      </Text>
      <Text variant="caption" tone="muted" allowFontScaling={false}>
        {t("doneOfTotal", getDoneCount(progress))}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  percent: { fontSize: 36, letterSpacing: -1, lineHeight: 42 },
});
