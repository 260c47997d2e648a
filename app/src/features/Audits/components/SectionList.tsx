import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { DoneCount, ResultBar } from "@/common/components/ResultProgress";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import { calculateSectionStatistics } from "@/domain/progress";

const PAGE_SIZE = 20;

export function SectionList({ audit }: { audit: AuditDetail }): ReactNode {
  const { t } = useTranslation("audits");
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sections = calculateSectionStatistics(audit.checklist, [
    ...audit.marks.values(),
  ]);
  return (
    <Card title={t("detail.sections")} style={styles.card}>
      <Column>
        {sections.slice(0, visibleCount).map(({ section, progress }) => (
          <Touchable
            key={section.id}
            onPress={() =>
              navigation.navigate("QuestionStep", {
                auditId: audit.id,
                questionId: section.questions[0]?.id,
              })
            }
            style={styles.row}
          >
            <Column fill>
              <Text variant="bodyStrong">{section.title}</Text>
            </Column>
            <View style={styles.bar}>
              <ResultBar progress={progress} />
            </View>
            <View style={styles.count}>
              <DoneCount progress={progress} />
            </View>
            <Icon name="chevron-right" size={20} color={colors.mutedText} />
          </Touchable>
        ))}
        {sections.length > visibleCount && (
          <Button
            variant="text"
            label={t("detail.moreSections")}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, isLarge }) => ({
  card: { flexGrow: 1, paddingBottom: 4 },
  row: {
    alignItems: "center",
    borderTopColor: colors.border,
    borderTopWidth: 1,
    flexDirection: "row",
    gap: isLarge ? 16 : 8,
    minHeight: 54,
    paddingVertical: 8,
  },
  bar: { width: isLarge ? 200 : 64 },
  count: { alignItems: "flex-end", minWidth: 52 },
}));
