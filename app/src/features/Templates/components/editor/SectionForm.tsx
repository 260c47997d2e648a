import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Column } from "@/common/components/Stack";
import { TextField } from "@/common/components/TextField";
import {
  moveQuestion,
  moveSection,
  updateSection,
  type DraftQuestion,
  type DraftSection,
  type TemplateDraft,
} from "@/domain/templateDraft";
import { TEXT_LIMITS } from "@/domain/text";

import type { Editor } from "../../services/editorStore";
import { ItemToolbar } from "./ItemToolbar";
import { ReorderDialog } from "./ReorderDialog";
import { ReorderList, type ScrollViewRef } from "./ReorderList";

interface QuestionOrderProps {
  editor: Editor;
  sectionId: string;
  questions: DraftQuestion[];
  /** Absent in a dialog, where the list opens in a dialog of its own. */
  scrollView?: ScrollViewRef;
}

const QuestionOrder = memo(function QuestionOrder({
  editor,
  sectionId,
  questions,
  scrollView,
}: QuestionOrderProps): ReactNode {
  const { t } = useTranslation("templates");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = t("editor.reorderQuestions");
  const listProps = {
    items: questions.map(({ key, text }) => ({
      id: key,
      label: text || t("editor.blankQuestion"),
    })),
    onMove: (key: string, index: number) =>
      editor.editDraft((draft) =>
        moveQuestion(draft, key, { sectionId, index }),
      ),
  };
  if (scrollView) return <ReorderList {...listProps} scrollView={scrollView} />;
  return (
    <>
      <Button
        icon="swap-vertical"
        label={title}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ReorderDialog
          {...listProps}
          title={title}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
});

interface SectionFormProps {
  editor: Editor;
  draft: TemplateDraft;
  section: DraftSection;
  error?: string;
  scrollView?: ScrollViewRef;
}

export function SectionForm({
  editor,
  draft,
  section,
  error,
  scrollView,
}: SectionFormProps): ReactNode {
  const { t } = useTranslation("templates");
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
      <Button
        variant="tonal"
        icon="plus"
        label={t("editor.addQuestion")}
        onPress={addQuestion}
      />
      {questions.length > 1 && (
        <QuestionOrder
          editor={editor}
          sectionId={sectionId}
          questions={questions}
          scrollView={scrollView}
        />
      )}
    </Column>
  );
}
