import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column, Row } from "@/common/components/Stack";
import { useAnswerMarks } from "@/common/hooks/auditQueries";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import type { NumberedQuestion } from "@/domain/checklist";

import { findNextToDo } from "../services/jumpListItems";
import { SavedLabel } from "./SavedLabel";

interface StepFooterProps {
  audit: AuditDetail;
  question: NumberedQuestion;
  onOpenQuestion: (questionId: string) => void;
}

export const StepFooter = memo(function StepFooter({
  audit,
  question,
  onOpenQuestion,
}: StepFooterProps): ReactNode {
  const { t } = useTranslation("questions");
  const { isLarge } = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const answers = useAnswerMarks(audit.id);
  const nextToDo = findNextToDo(audit.checklist, answers, question);
  const previous = audit.checklist.questions[question.number - 2];
  const next = audit.checklist.questions[question.number];
  // Below the large size, the button takes room only when it differs from Next.
  const hasNextToDo = nextToDo !== undefined && (isLarge || nextToDo !== next);
  return (
    <Row wrap style={styles.footer}>
      <Button
        icon="arrow-left"
        label={t("previous")}
        isLabelHidden={!isLarge && hasNextToDo}
        isDisabled={!previous}
        onPress={() => previous && onOpenQuestion(previous.id)}
        style={!isLarge && !hasNextToDo && styles.grow}
      />
      {isLarge && (
        <Column fill>
          <SavedLabel auditId={audit.id} questionId={question.id} />
        </Column>
      )}
      {hasNextToDo && (
        <Button
          label={t("nextToDo")}
          onPress={() => onOpenQuestion(nextToDo.id)}
          style={!isLarge && styles.grow}
        />
      )}
      <Button
        variant="primary"
        label={t(next ? "next" : "finish")}
        trailingIcon={next ? "arrow-right" : "check"}
        onPress={() => (next ? onOpenQuestion(next.id) : navigation.goBack())}
        style={isLarge ? styles.next : styles.grow}
      />
    </Row>
  );
});

const useStyles = createStyleHook(({ colors, isLarge }) => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: isLarge ? 12 : 8,
    paddingHorizontal: isLarge ? 32 : 16,
    paddingVertical: 12,
  },
  grow: { flexGrow: 1 },
  next: { minWidth: 150 },
}));
