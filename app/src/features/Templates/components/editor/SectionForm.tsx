import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column, Row } from "@/common/components/Stack";
import { TextField } from "@/common/components/TextField";
import {
  moveQuestion,
  moveSection,
  updateSection,
  type DraftSection,
  type TemplateDraft,
} from "@/domain/templateDraft";
import { TEXT_LIMITS } from "@/domain/text";

import type { Editor } from "../../services/editorStore";
import { ItemToolbar } from "./ItemToolbar";
import { ReorderDialog } from "./ReorderDialog";

interface SectionFormProps {
  editor: Editor;
  draft: TemplateDraft;
  section: DraftSection;
  error?: string;
}

export function SectionForm({
  editor,
  draft,
  section,
  error,
}: SectionFormProps): ReactNode {
  const { t } = useTranslation("templates");
  const [isReordering, setIsReordering] = useState(false);
  const { id: sectionId, questions } = section;
  const index = draft.sections.indexOf(section);
  const addQuestion = () => editor.addQuestion(sectionId);

  return (
    <Column gap={12}>
      <ItemToolbar
        position={t("editor.sectionPosition", {
          number: index + 1,
          total: draft.sections.length,
        })}
        canMove={(step) => draft.sections[index + step] !== undefined}
        onMove={(step) =>
          editor.editDraft((current) =>
            moveSection(current, sectionId, index + step),
          )
        }
        onDuplicate={() => editor.duplicateSection(section)}
        onDelete={() => editor.deleteSection(sectionId)}
      />
      <TextField
        label={t("editor.sectionTitle")}
        value={section.title}
        error={error}
        autoFocus={section.title === ""}
        maxLength={TEXT_LIMITS.sectionTitle}
        returnKeyType={questions.length === 0 ? "next" : "done"}
        onSubmitEditing={questions.length === 0 ? addQuestion : undefined}
        onChangeText={(title) =>
          editor.editDraft((current) =>
            updateSection(current, sectionId, { title }),
          )
        }
      />
      <Row wrap gap={12}>
        <Button
          variant="tonal"
          icon="plus"
          label={t("editor.addQuestion")}
          onPress={addQuestion}
        />
        <Button
          icon="swap-vertical"
          label={t("editor.reorderQuestions")}
          isDisabled={questions.length < 2}
          onPress={() => setIsReordering(true)}
        />
      </Row>
      {isReordering && (
        <ReorderDialog
          title={t("editor.reorderQuestions")}
          items={questions.map(({ key, text }) => ({
            id: key,
            label: text || t("editor.blankQuestion"),
          }))}
          onMove={(key, targetIndex) =>
            editor.editDraft((current) =>
              moveQuestion(current, key, { sectionId, index: targetIndex }),
            )
          }
          onDismiss={() => setIsReordering(false)}
        />
      )}
    </Column>
  );
}
