import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ResultBar } from "@/common/components/ResultProgress";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useAnswerMarks } from "@/common/hooks/auditQueries";
import { useTheme } from "@/common/theme/theme";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import { calculateStatistics } from "@/domain/progress";

/** Reads the answers itself, so that a save does not re-render the header. */
export function StepProgress({ audit }: { audit: AuditDetail }): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useTheme();
  const answers = useAnswerMarks(audit.id);
  const { progress } = calculateStatistics(audit.checklist, [
    ...answers.values(),
  ]);
  const bar = <ResultBar progress={progress} />;
  if (!isWide) return <Column fill>{bar}</Column>;
  return (
    <>
      <View style={styles.wideBar}>{bar}</View>
      <Text variant="captionStrong">
        {t("percent", { value: progress.percent })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ wideBar: { width: "15%" } });
