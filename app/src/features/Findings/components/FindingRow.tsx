import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge, SeverityBadge } from "@/common/components/Badge";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { EvidenceItem } from "@/database/repositories/evidence";
import type { NumberedQuestion } from "@/domain/checklist";
import type { ReferencedFinding } from "@/domain/findings";
import { FindingActions } from "@/features/Actions";
import { EvidenceThumbnail } from "@/features/Evidence";

import { RepeatBadge } from "./RepeatBadge";

interface FindingRowProps {
  finding: ReferencedFinding;
  question: NumberedQuestion | undefined;
  thumbnail: EvidenceItem | undefined;
  needsReview: boolean;
}

export const FindingRow = memo(function FindingRow({
  finding,
  question,
  thumbnail,
  needsReview,
}: FindingRowProps): ReactNode {
  const { t } = useTranslation(["findings", "common"]);
  const { colors, isPhone } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { auditId } = finding;

  function openFinding(): void {
    if (!question) {
      navigation.navigate("GeneralFindings", { auditId });
      return;
    }
    // `pop` returns to a step that is already open instead of stacking another.
    navigation.navigate(
      "QuestionStep",
      { auditId, questionId: question.id },
      { pop: true },
    );
  }

  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={openFinding} style={styles.content}>
        <Column fill gap={6}>
          <Row wrap>
            <Text variant="label">{finding.reference}</Text>
            <SeverityBadge severity={finding.severity} />
            {question?.clause ? (
              <Badge label={t("common:clause", { clause: question.clause })} />
            ) : null}
            <RepeatBadge finding={finding} />
            {needsReview && (
              <Badge label={t("needsReview")} tone="warning" icon="alert" />
            )}
          </Row>
          <Text variant="bodyStrong" numberOfLines={4}>
            {finding.description}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {question
              ? `${t("common:questionNumber", { number: question.number })} · ${question.text}`
              : t("general")}
          </Text>
        </Column>
        {thumbnail && (
          <EvidenceThumbnail evidence={thumbnail} size={isPhone ? 64 : 84} />
        )}
        {!isPhone && <Icon name="chevron-right" color={colors.mutedText} />}
      </Touchable>
      <FindingActions
        key={finding.id}
        finding={finding}
        hasAddButton
        style={styles.actions}
      />
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: { marginBottom: 12 },
  content: { alignItems: "center", flexDirection: "row", gap: 16, padding: 16 },
  actions: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: 16,
  },
}));
