import { useState } from "react";
import { useTranslation } from "react-i18next";

import { runTask, showMessage } from "@/common/feedback/messages";
import { useAutosaver } from "@/common/hooks/useAutosaver";
import { useServices } from "@/common/hooks/useServices";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import {
  deleteTemplateDraft,
  publishTemplateDraft,
  saveTemplateDraft,
} from "@/database/repositories/templateDrafts";
import { findDraftProblem } from "@/domain/templateDraft";

import { confirmDiscard } from "../services/confirmDiscard";
import { createEditor, type Editor } from "../services/editorStore";
import type { EditableTemplate } from "../services/templateEntries";

export interface EditorSession {
  editor: Editor;
  isPublishing: boolean;
  publishDraft: () => void;
  discardDraft: () => void;
}

/** Holds the draft being edited and stores it shortly after each change. */
export function useEditorSession(template: EditableTemplate): EditorSession {
  const { t } = useTranslation("templates");
  const { store } = useWorkspace();
  const { haptics } = useServices().core;
  const { isWide } = useTheme();
  const navigation = useAppNavigation();
  const { isSubmitted, submit } = useSingleSubmission();
  const autosaver = useAutosaver();
  const [editor] = useState(() =>
    createEditor({
      ...template,
      selectedId: isWide
        ? (template.draft.sections[0]?.questions[0]?.key ?? null)
        : null,
      createId: store.createId,
      onChange: (draft) =>
        autosaver.schedule(() => saveTemplateDraft(store, draft)),
      onLimitReached: () => showMessage(t("editor.limitReached")),
    }),
  );

  async function publishAndLeave(): Promise<void> {
    await autosaver.flush();
    const { draft } = editor.store.getState();
    await publishTemplateDraft(store, draft);
    showMessage(t("editor.published", { name: draft.name.trim() }));
    navigation.goBack();
  }

  function publishDraft(): void {
    const problem = findDraftProblem(editor.store.getState().draft);
    if (!problem) {
      submit(publishAndLeave);
      return;
    }
    haptics.play("warning");
    editor.store.setState({ showsProblems: true });
    if (problem.itemId === null)
      showMessage(t(`editor.problems.${problem.code}`));
    else editor.selectItem(problem.itemId);
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard(t))) return;
    await autosaver.flush();
    await deleteTemplateDraft(store, template.draft.templateId);
    navigation.goBack();
  }

  return {
    editor,
    isPublishing: isSubmitted,
    publishDraft,
    discardDraft: () => runTask(discardDraft),
  };
}
