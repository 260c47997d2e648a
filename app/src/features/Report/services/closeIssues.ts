import type { NumberedQuestion } from "@/domain/checklist";
import type { CloseCheck } from "@/domain/closeCheck";

import type { TextContext } from "./reportText";

const MAX_LISTED_NUMBERS = 3;

export interface CloseIssue {
  title: string;
  isBlocking: boolean;
  /** The screen on which the issue is resolved. */
  route: "QuestionStep" | "Signature" | "ReportDetails" | "Sync";
  questions: NumberedQuestion[];
}

/**
 * The issues that `check` found, in the order of work: the signature follows
 * everything that it attests, since a later change outdates it.
 */
export function listCloseIssues(
  check: CloseCheck,
  t: TextContext["t"],
): CloseIssue[] {
  const createQuestionIssue = (
    key: "toDo" | "withoutFinding" | "conflicts" | "withoutScore",
    questions: NumberedQuestion[],
  ): CloseIssue | false =>
    questions.length > 0 && {
      title: t(`check.${key}`, { count: questions.length }),
      isBlocking: key === "toDo" || key === "withoutFinding",
      route: "QuestionStep",
      questions,
    };
  const createIssue = (
    title: string,
    route: CloseIssue["route"],
    { isBlocking = false } = {},
  ): CloseIssue => ({ title, isBlocking, route, questions: [] });

  const { outdatedSignatureCount, unsentMediaCount } = check;
  return [
    createQuestionIssue("toDo", check.questionsToDo),
    createQuestionIssue("withoutFinding", check.negativesWithoutFinding),
    createQuestionIssue("conflicts", check.questionsInConflict),
    createQuestionIssue("withoutScore", check.questionsWithoutScore),
    check.isConclusionMissing &&
      createIssue(t("check.conclusionMissing"), "ReportDetails"),
    check.blockers.includes("signature_missing") &&
      createIssue(t("check.signatureMissing"), "Signature", {
        isBlocking: true,
      }),
    outdatedSignatureCount > 0 &&
      createIssue(
        t("check.outdated", { count: outdatedSignatureCount }),
        "Signature",
      ),
    unsentMediaCount > 0 &&
      createIssue(t("check.unsentMedia", { count: unsentMediaCount }), "Sync"),
  ].filter((issue) => issue !== false);
}

/** For example "Required · Questions 3, 7". */
export function describeCloseIssue(
  { isBlocking, questions }: CloseIssue,
  t: TextContext["t"],
): string {
  const importance = t(isBlocking ? "check.required" : "check.recommended");
  if (questions.length === 0) return importance;
  const listedNumbers = questions
    .slice(0, MAX_LISTED_NUMBERS)
    .map(({ number }) => number)
    .join(", ");
  const count = questions.length;
  const numbers =
    count > MAX_LISTED_NUMBERS ? `${listedNumbers}…` : listedNumbers;
  return `${importance} · ${t("check.questions", { count, numbers })}`;
}
