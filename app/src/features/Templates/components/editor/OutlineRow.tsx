import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/common/components/Icon";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";
import type { DraftQuestion, DraftSection } from "@/domain/templateDraft";

import type { Editor } from "../../services/editorStore";

interface RowProps {
  editor: Editor;
  isSelected: boolean;
}

export function SectionRow({
  editor,
  section,
  isSelected,
}: RowProps & { section: DraftSection }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isSelected}
      onPress={() => editor.selectItem(section.id)}
      style={[styles.row, styles.section, isSelected && styles.selected]}
    >
      <Column fill>
        <Text
          variant="label"
          tone={isSelected ? "primary" : undefined}
          numberOfLines={2}
        >
          {section.title || t("editor.untitledSection")}
        </Text>
      </Column>
      <Text variant="caption" tone="muted">
        {t("questionCount", { count: section.questions.length })}
      </Text>
    </Touchable>
  );
}

export const QuestionRow = memo(function QuestionRow({
  editor,
  question,
  number,
  isSelected,
}: RowProps & { question: DraftQuestion; number: number }): ReactNode {
  const { t } = useTranslation("templates");
  const styles = useStyles();
  const textTone = question.text === "" ? "muted" : undefined;
  return (
    <Touchable
      aria-current={isSelected}
      onPress={() => editor.selectItem(question.key)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        tone={isSelected ? "primary" : "muted"}
        style={styles.number}
      >
        {number}
      </Text>
      <Column fill>
        <Text tone={isSelected ? "primary" : textTone} numberOfLines={2}>
          {question.text || t("editor.blankQuestion")}
        </Text>
      </Column>
      {question.clause !== "" && (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          style={styles.clause}
        >
          {question.clause}
        </Text>
      )}
    </Touchable>
  );
});

export function AddQuestionRow({
  editor,
  section,
}: {
  editor: Editor;
  section: DraftSection;
}): ReactNode {
  const { t } = useTranslation("templates");
  const { colors } = useTheme();
  const styles = useStyles();
  const title = section.title || t("editor.untitledSection");
  return (
    <Touchable
      aria-label={t("editor.addQuestionTo", { title })}
      onPress={() => editor.addQuestion(section.id)}
      style={styles.row}
    >
      <Icon name="plus" color={colors.tones.primary.text} />
      <Text variant="bodyStrong" tone="primary">
        {t("editor.addQuestion")}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    alignItems: "center",
    borderRadius: radii.field,
    flexDirection: "row",
    gap: 10,
    marginHorizontal: 8,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  section: { backgroundColor: colors.inset, marginBottom: 4, marginTop: 8 },
  selected: { backgroundColor: colors.tones.primary.container },
  number: { flexShrink: 0, minWidth: 22, textAlign: "center" },
  clause: { maxWidth: 80 },
}));
