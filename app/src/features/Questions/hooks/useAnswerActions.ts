import { useTranslation } from "react-i18next";

import { flushAutosaves } from "@/common/feedback/autosave";
import { askChoice } from "@/common/feedback/prompts";
import { useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { saveAnswer } from "@/database/repositories/answers";
import { deleteFinding, listFindings } from "@/database/repositories/findings";
import type { AnswerContent, AnswerMark } from "@/domain/answers";
import type { AnswerResult } from "@/domain/records";

interface AnswerActions {
  save: (patch: Partial<AnswerContent>) => Promise<void>;
  /** Asks about the findings first when it replaces a negative result. */
  changeResult: (result: AnswerResult) => Promise<void>;
}

export function useAnswerActions(
  auditId: string,
  answer: AnswerMark,
): AnswerActions {
  const { t } = useTranslation("questions");
  const { store } = useWorkspace();
  const { haptics } = useServices().core;
  const { questionId } = answer;

  function save(patch: Partial<AnswerContent>): Promise<void> {
    return saveAnswer(store, { auditId, questionId, patch });
  }

  /** Returns the ids of the findings to delete, or null if the user cancels. */
  async function askAboutFindings(): Promise<string[] | null> {
    await flushAutosaves();
    const findings = await listFindings(store, auditId);
    const ids = findings
      .filter((finding) => finding.questionId === questionId)
      .map(({ id }) => id);
    const count = ids.length;
    if (count === 0) return [];
    const choice = await askChoice({
      title: t("findingPrompt.title", { count }),
      message: t("findingPrompt.message"),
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
    return choice === "delete" ? ids : [];
  }

  async function changeResult(result: AnswerResult): Promise<void> {
    const isLeavingNegative =
      answer.result === "negative" && result !== "negative";
    const deletedIds = isLeavingNegative ? await askAboutFindings() : [];
    if (deletedIds === null) return;
    haptics.play("selection");
    await save(result === "none" ? { result, score: null } : { result });
    for (const id of deletedIds) await deleteFinding(store, id);
  }

  return { save, changeResult };
}
