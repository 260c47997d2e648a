import { createStore, type StoreApi } from "zustand";

import { countQuestions } from "@/domain/checklist";
import {
  createQuestion,
  insertQuestion,
  insertSection,
  removeQuestion,
  removeSection,
  type DraftQuestion,
  type DraftSection,
  type QuestionPosition,
  type TemplateDraft,
} from "@/domain/templateDraft";
import { TEMPLATE_LIMITS } from "@/domain/templateVersion";

interface EditorState {
  draft: TemplateDraft;
  /** Whether `draft` is unpublished work, stored or about to be stored. */
  isDirty: boolean;
  /** A section's id or a question's key. */
  selectedId: string | null;
  /** Set by a failed attempt to publish. */
  showsProblems: boolean;
  /** The deletion that Undo reverts. The next edit clears it. */
  deletion: {
    kind: "question" | "section";
    previousDraft: TemplateDraft;
  } | null;
}

export interface Editor {
  store: StoreApi<EditorState>;
  selectItem: (selectedId: string | null) => void;
  editDraft: (edit: (draft: TemplateDraft) => TemplateDraft) => void;
  addSection: () => void;
  duplicateSection: (section: DraftSection) => void;
  deleteSection: (sectionId: string) => void;
  /** Inserts a blank question at `index`, by default at the section's end. */
  addQuestion: (sectionId: string, index?: number) => void;
  duplicateQuestion: (position: QuestionPosition) => void;
  deleteQuestion: (key: string) => void;
  undoDeletion: () => void;
}

interface EditorOptions extends Pick<
  EditorState,
  "draft" | "isDirty" | "selectedId"
> {
  createId: () => string;
  onChange: (draft: TemplateDraft) => void;
  onLimitReached: () => void;
}

function exceedsLimits({ sections }: TemplateDraft): boolean {
  return (
    sections.length > TEMPLATE_LIMITS.sectionCount ||
    countQuestions(sections) > TEMPLATE_LIMITS.questionCount
  );
}

export function createEditor(options: EditorOptions): Editor {
  const { createId } = options;
  const store = createStore<EditorState>(() => ({
    draft: options.draft,
    isDirty: options.isDirty,
    selectedId: options.selectedId,
    showsProblems: false,
    deletion: null,
  }));
  const getDraft = () => store.getState().draft;

  function commitDraft(
    draft: TemplateDraft,
    state?: Partial<EditorState>,
  ): void {
    if (exceedsLimits(draft)) {
      options.onLimitReached();
      return;
    }
    store.setState({ draft, isDirty: true, deletion: null, ...state });
    options.onChange(draft);
  }

  function commitSection(section: DraftSection, index: number): void {
    commitDraft(insertSection(getDraft(), section, index), {
      selectedId: section.id,
    });
  }

  function commitQuestion(
    question: DraftQuestion,
    sectionId: string,
    index: number,
  ): void {
    commitDraft(insertQuestion(getDraft(), question, { sectionId, index }), {
      selectedId: question.key,
    });
  }

  return {
    store,
    selectItem: (selectedId) => store.setState({ selectedId }),
    editDraft: (edit) => commitDraft(edit(getDraft())),
    addSection() {
      commitSection(
        { id: createId(), title: "", questions: [] },
        getDraft().sections.length,
      );
    },
    duplicateSection({ id, title, questions }) {
      const index = getDraft().sections.findIndex((other) => other.id === id);
      const copies = questions.map((question) => ({
        ...question,
        key: createId(),
      }));
      commitSection({ id: createId(), title, questions: copies }, index + 1);
    },
    deleteSection(sectionId) {
      commitDraft(removeSection(getDraft(), sectionId), {
        selectedId: null,
        deletion: { kind: "section", previousDraft: getDraft() },
      });
    },
    addQuestion(sectionId, index) {
      const questions =
        getDraft().sections.find(({ id }) => id === sectionId)?.questions ?? [];
      const targetIndex = index ?? questions.length;
      const question = createQuestion(createId(), questions[targetIndex - 1]);
      commitQuestion(question, sectionId, targetIndex);
    },
    duplicateQuestion({ question, section, index }) {
      commitQuestion({ ...question, key: createId() }, section.id, index + 1);
    },
    deleteQuestion(key) {
      commitDraft(removeQuestion(getDraft(), key), {
        selectedId: null,
        deletion: { kind: "question", previousDraft: getDraft() },
      });
    },
    undoDeletion() {
      const { deletion } = store.getState();
      if (deletion) commitDraft(deletion.previousDraft);
    },
  };
}
