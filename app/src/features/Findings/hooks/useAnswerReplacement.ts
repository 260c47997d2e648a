import { useTranslation } from "react-i18next";

import { flushAutosaves } from "@/common/feedback/autosave";
import { askChoice } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { deleteFinding, listFindings } from "@/database/repositories/findings";
import type { AnswerResult } from "@/domain/records";

interface ResultChange {
  questionId: string;
  before: AnswerResult;
  after: AnswerResult;
}

type ReplaceAnswers = (
  changes: readonly ResultChange[],
  saveChanges: () => Promise<void>,
) => Promise<void>;

/**
 * Returns a function that calls `saveChanges`. If `changes` replace a negative
 * result, it first asks whether to delete that question's findings, and saves
 * nothing if the user cancels.
 */
export function useAnswerReplacement(auditId: string): ReplaceAnswers {
  const { t } = useTranslation("questions");
  const { store } = useWorkspace();

  /** Returns the ids of the findings to delete, or null if the user cancels. */
  async function askAboutFindings(
    questionIds: ReadonlySet<string | null>,
  ): Promise<string[] | null> {
    await flushAutosaves();
    const findings = (await listFindings(store, auditId)).filter(
      ({ questionId }) => questionIds.has(questionId),
    );
    const count = findings.length;
    if (count === 0) return [];
    const questionCount = new Set(findings.map((item) => item.questionId)).size;
    const choice = await askChoice({
      title: t("findingPrompt.title", { count }),
      message:
        questionCount === 1
          ? t("findingPrompt.message")
          : t("findingPrompt.severalQuestions", { questionCount }),
      choices: [
        { value: "keep", label: t("findingPrompt.keep", { count }) },
        {
          value: "delete",
          label: t("findingPrompt.delete", { count }),
          variant: "danger",
        },
      ],
    });
    if (choice === null) return null;
    return choice === "delete" ? findings.map(({ id }) => id) : [];
  }

  return async (changes, saveChanges) => {
    const questionIds = new Set(
      changes
        .filter(
          ({ before, after }) => before === "negative" && after !== "negative",
        )
        .map(({ questionId }) => questionId),
    );
    const deletedIds =
      questionIds.size > 0 ? await askAboutFindings(questionIds) : [];
    if (deletedIds === null) return;
    await saveChanges();
    for (const id of deletedIds) await deleteFinding(store, id);
  };
}
