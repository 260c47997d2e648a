import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { EmptyState } from "@/common/components/EmptyState";
import { findDraftProblem, findQuestion } from "@/domain/templateDraft";

import type { Editor } from "../../services/editorStore";
import { QuestionForm } from "./QuestionForm";
import type { ScrollViewRef } from "./ReorderList";
import { SectionForm } from "./SectionForm";

/** The form of the selected section or question. */
export function SelectionForm({
  editor,
  scrollView,
}: {
  editor: Editor;
  scrollView?: ScrollViewRef;
}): ReactNode {
  const { t } = useTranslation("templates");
  const { draft, selectedId, showsProblems } = useStore(editor.store);
  const problem = showsProblems ? findDraftProblem(draft) : null;
  const error =
    problem && problem.itemId === selectedId
      ? t(`editor.problems.${problem.code}`)
      : undefined;
  const formProps = { editor, draft, error };

  const section = draft.sections.find(({ id }) => id === selectedId);
  if (section)
    return (
      <SectionForm
        key={selectedId}
        {...formProps}
        section={section}
        scrollView={scrollView}
      />
    );
  const position = findQuestion(draft, selectedId ?? "");
  if (position)
    return <QuestionForm key={selectedId} {...formProps} position={position} />;
  return <EmptyState icon="gesture-tap" title={t("editor.nothingSelected")} />;
}
