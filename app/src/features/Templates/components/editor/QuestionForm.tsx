import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { ChipGroup } from "@/common/components/ChipGroup";
import { Field } from "@/common/components/Field";
import { SwitchRow } from "@/common/components/ListRow";
import { SelectField } from "@/common/components/SelectField";
import { Column, Row } from "@/common/components/Stack";
import { TextField } from "@/common/components/TextField";
import { countQuestions } from "@/domain/checklist";
import {
  getAdjacentTarget,
  isBlankQuestion,
  moveQuestion,
  updateQuestion,
  type DraftQuestion,
  type QuestionPosition,
  type QuestionTarget,
  type TemplateDraft,
} from "@/domain/templateDraft";
import { TEMPLATE_LIMITS } from "@/domain/templateVersion";
import { TEXT_LIMITS } from "@/domain/text";

import type { Editor } from "../../services/editorStore";
import { usePaneStyles } from "../../styles/usePaneStyles";
import { ItemToolbar } from "./ItemToolbar";

const SCORE_OPTIONS = Array.from(
  { length: TEMPLATE_LIMITS.maxScore },
  (_, index) => ({
    value: String(index + 1),
    label: String(index + 1),
  }),
);

interface QuestionFormProps {
  editor: Editor;
  draft: TemplateDraft;
  position: QuestionPosition;
  error?: string;
}

export function QuestionForm({
  editor,
  draft,
  position,
  error,
}: QuestionFormProps): ReactNode {
  const { t } = useTranslation("templates");
  const styles = usePaneStyles();
  const { question, section, index, number } = position;

  function changeQuestion(changes: Partial<DraftQuestion>): void {
    editor.editDraft((current) =>
      updateQuestion(current, question.key, changes),
    );
  }

  function moveTo(target: QuestionTarget | null): void {
    if (!target) return;
    editor.editDraft((current) => moveQuestion(current, question.key, target));
  }

  function addNextQuestion(): void {
    if (!isBlankQuestion(question)) editor.addQuestion(section.id, index + 1);
  }

  return (
    <Column gap={12}>
      <ItemToolbar
        position={t("editor.position", {
          number,
          total: countQuestions(draft.sections),
        })}
        canMove={(step) => getAdjacentTarget(draft, position, step) !== null}
        onMove={(step) => moveTo(getAdjacentTarget(draft, position, step))}
        onDuplicate={() => editor.duplicateQuestion(position)}
        onDelete={() => editor.deleteQuestion(question.key)}
      />
      <TextField
        label={t("editor.text")}
        placeholder={t("editor.textPlaceholder")}
        value={question.text}
        error={error}
        multiline
        autoFocus={question.text === "" && draft.name !== ""}
        maxLength={TEXT_LIMITS.questionText}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={addNextQuestion}
        onChangeText={(text) => changeQuestion({ text })}
      />
      <TextField
        label={t("editor.guidance")}
        placeholder={t("editor.guidancePlaceholder")}
        value={question.guidance}
        multiline
        maxLength={TEXT_LIMITS.longText}
        onChangeText={(guidance) => changeQuestion({ guidance })}
      />
      <Row wrap gap={12} align="flex-start">
        <Column style={fieldStyles.clause}>
          <TextField
            label={t("editor.clause")}
            placeholder={t("editor.clausePlaceholder")}
            value={question.clause}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={TEXT_LIMITS.clause}
            onChangeText={(clause) => changeQuestion({ clause })}
          />
        </Column>
        <Column style={fieldStyles.section}>
          <SelectField
            label={t("editor.section")}
            value={section.id}
            options={draft.sections.map(({ id, title }) => ({
              value: id,
              label: title || t("editor.untitledSection"),
            }))}
            onChange={(sectionId) => {
              if (sectionId !== section.id)
                moveTo({ sectionId, index: Infinity });
            }}
          />
        </Column>
      </Row>
      <Card isFlush>
        <SwitchRow
          icon="minus-circle-outline"
          title={t("editor.allowNA")}
          value={question.allowNA}
          onChange={(allowNA) => changeQuestion({ allowNA })}
        />
        <SwitchRow
          icon="star-outline"
          title={t("editor.scorable")}
          hasDivider
          value={question.scorable}
          onChange={(scorable) => changeQuestion({ scorable })}
        />
        {question.scorable && (
          <Column style={styles.inset}>
            <Field label={t("editor.maxScore")}>
              <ChipGroup
                label={t("editor.maxScore")}
                options={SCORE_OPTIONS}
                value={String(question.maxScore)}
                onChange={(value) =>
                  changeQuestion({ maxScore: Number(value) })
                }
              />
            </Field>
          </Column>
        )}
      </Card>
      <Button
        variant="tonal"
        icon="plus"
        label={t("editor.addNext")}
        isDisabled={isBlankQuestion(question)}
        onPress={addNextQuestion}
      />
    </Column>
  );
}

const fieldStyles = StyleSheet.create({
  clause: { flexBasis: 130, flexGrow: 1 },
  section: { flexBasis: 180, flexGrow: 2 },
});
