import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { CountBadge } from "@/common/components/CountBadge";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useIsOnline } from "@/common/hooks/useServices";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import type { NumberedQuestion } from "@/domain/checklist";

import { StepProgress } from "./StepProgress";

interface StepHeaderProps {
  audit: AuditDetail;
  question: NumberedQuestion;
  findingCount: number;
  onOpenJumpList: () => void;
}

export function StepHeader({
  audit,
  question,
  findingCount,
  onOpenJumpList,
}: StepHeaderProps): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const { isWide, isLarge } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const position = t("common:countOfTotal", {
    count: question.number,
    total: audit.checklist.questions.length,
  });

  let stateBadge = !isOnline && (
    <Badge
      icon="cloud-off-outline"
      label={t(isLarge ? "offlineSaved" : "offline")}
    />
  );
  if (!audit.isEditable)
    stateBadge = <Badge icon="lock-outline" label={t("readOnly")} />;

  return (
    <View style={styles.header}>
      <Row gap={isWide ? 12 : 4}>
        <IconButton
          icon="arrow-left"
          label={t("common:back")}
          onPress={() => navigation.goBack()}
        />
        <Column fill>
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {isWide ? audit.title : position}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {isWide ? audit.site : question.sectionTitle}
          </Text>
        </Column>
        {isWide && (
          <>
            {stateBadge}
            <StepProgress audit={audit} />
          </>
        )}
        <Button
          icon="flag-outline"
          label={t("common:findings")}
          accessibilityLabel={
            findingCount > 0
              ? `${t("common:findings")} ${findingCount}`
              : undefined
          }
          isLabelHidden={!isWide}
          onPress={() => navigation.navigate("Findings", { auditId: audit.id })}
        >
          {findingCount > 0 && (
            <CountBadge count={findingCount} tone="negative" />
          )}
        </Button>
        {!isWide && (
          <IconButton
            icon="format-list-numbered"
            label={t("jumpList.open")}
            onPress={onOpenJumpList}
          />
        )}
      </Row>
      {!isWide && (
        <Row style={styles.narrowBar}>
          <StepProgress audit={audit} />
          {stateBadge}
        </Row>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isWide }) => ({
  header: {
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    paddingHorizontal: isWide ? 20 : 4,
    paddingVertical: isWide ? 10 : 6,
  },
  narrowBar: { minHeight: 26, paddingHorizontal: 12 },
}));
