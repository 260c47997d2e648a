import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { resultAppearances } from "@/common/theme/appearances";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";
import type { ChecklistSection, NumberedQuestion } from "@/domain/checklist";
import type { AnswerResult } from "@/domain/records";

interface SectionRowProps {
  section: ChecklistSection;
  toDoCount: number;
  isExpanded: boolean;
  onToggle: (sectionId: string, isExpanded: boolean) => void;
}

export const SectionRow = memo(function SectionRow({
  section,
  toDoCount,
  isExpanded,
  onToggle,
}: SectionRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const total = section.questions.length;
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onToggle(section.id, !isExpanded)}
      style={styles.row}
    >
      <Icon
        name={isExpanded ? "chevron-down" : "chevron-right"}
        size={20}
        color={colors.mutedText}
      />
      <Text variant="label" numberOfLines={2} style={styles.text}>
        {section.title}
      </Text>
      <Text variant="caption" tone="muted" style={styles.count}>
        {t("countOfTotal", { count: total - toDoCount, total })}
      </Text>
    </Touchable>
  );
});

interface QuestionRowProps {
  question: NumberedQuestion;
  result: AnswerResult;
  isFlagged: boolean;
  hasConflict: boolean;
  isCurrent: boolean;
  onSelect: (questionId: string) => void;
}

export const QuestionRow = memo(function QuestionRow({
  question,
  result,
  isFlagged,
  hasConflict,
  isCurrent,
  onSelect,
}: QuestionRowProps): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const { tones } = useTheme().colors;
  const styles = useStyles();
  const { tone, icon } = resultAppearances[result];
  const label = [
    `${question.number}. ${question.text}`,
    t(`common:result.${result}`),
    isFlagged && t("common:flagged"),
    hasConflict && t("jumpList.conflict"),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onSelect(question.id)}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Icon
        name={icon}
        size={20}
        color={tone === "neutral" ? tones.neutral.chart : tones[tone].text}
      />
      <Text
        variant={isCurrent ? "label" : "body"}
        tone={isCurrent ? "primary" : "muted"}
        style={styles.number}
      >
        {question.number}
      </Text>
      <Text
        variant={isCurrent ? "label" : "body"}
        tone={isCurrent ? "primary" : undefined}
        numberOfLines={1}
        style={styles.text}
      >
        {question.text}
      </Text>
      {hasConflict && (
        <Icon name="alert" size={20} color={tones.warning.text} />
      )}
      {isFlagged && <Icon name="flag" size={20} color={tones.negative.text} />}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    alignItems: "center",
    borderRadius: radii.field,
    flexDirection: "row",
    gap: 10,
    marginHorizontal: 12,
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingHorizontal: 12,
  },
  current: { backgroundColor: colors.tones.primary.container },
  number: { flexShrink: 0, fontSize: 14, minWidth: 18 },
  text: { flex: 1, fontSize: 14 },
  count: { flexShrink: 0 },
}));
