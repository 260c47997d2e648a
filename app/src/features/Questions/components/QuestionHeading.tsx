import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/common/components/Badge";
import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useTheme } from "@/common/theme/theme";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import { isFlagged, type AnswerMark } from "@/domain/answers";
import type { NumberedQuestion } from "@/domain/checklist";

import { usePresence } from "../hooks/usePresence";
import { Guidance } from "./Guidance";
import { PreviousResult } from "./PreviousResult";

interface QuestionHeadingProps {
  audit: AuditDetail;
  question: NumberedQuestion;
  answer: AnswerMark;
  onReset: () => void;
  onToggleFlag: () => void;
}

export function QuestionHeading({
  audit,
  question,
  answer,
  onReset,
  onToggleFlag,
}: QuestionHeadingProps): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const { colors, isWide } = useTheme();
  const getMemberName = useMemberName();
  const viewerNames = usePresence(audit.id, question.id).map(getMemberName);
  const isNegative = answer.result === "negative";
  const canReset =
    audit.isEditable && (answer.result !== "none" || answer.score !== null);
  return (
    <Column gap={4}>
      <Row gap={0} align="flex-start" style={styles.toolbar}>
        <Row fill wrap style={styles.badges}>
          {isWide && (
            <Text variant="overline" tone="muted">
              {t("position", {
                section: question.sectionTitle,
                number: question.number,
                total: audit.checklist.questions.length,
              })}
            </Text>
          )}
          {question.clause !== "" && (
            <Badge label={t("common:clause", { clause: question.clause })} />
          )}
          {audit.previousAuditId !== null && (
            <PreviousResult
              previousAuditId={audit.previousAuditId}
              questionKey={question.key}
            />
          )}
          {viewerNames.length > 0 && (
            <Badge
              tone="information"
              icon="eye-outline"
              label={t("viewers", {
                count: viewerNames.length,
                names: viewerNames.join(", "),
              })}
            />
          )}
        </Row>
        {canReset && (
          <IconButton icon="restore" label={t("reset")} onPress={onReset} />
        )}
        {audit.isEditable && !isNegative ? (
          <IconButton
            icon={answer.flagged ? "flag" : "flag-outline"}
            tone={answer.flagged ? "negative" : "neutral"}
            label={t(answer.flagged ? "unflag" : "flag")}
            onPress={onToggleFlag}
          />
        ) : (
          isFlagged(answer) && (
            <View
              accessible
              role="img"
              aria-label={t("common:flagged")}
              style={styles.fixedFlag}
            >
              <Icon name="flag" color={colors.tones.negative.text} />
            </View>
          )
        )}
      </Row>
      <Text role="heading" variant="question">
        {question.text}
      </Text>
      {question.guidance !== "" && <Guidance text={question.guidance} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  fixedFlag: { padding: 13 },
  toolbar: { marginEnd: -12 },
  badges: {
    alignContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
  },
});
