import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { QueryView } from "@/common/components/QueryView";
import { createStyleHook } from "@/common/theme/createStyleHook";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import type { Conflict } from "@/domain/conflicts";
import type { ReferencedFinding } from "@/domain/findings";

import { useAnswer } from "../hooks/useAnswer";
import { AnswerEditor } from "./AnswerEditor";

/** Keeps a focused field clear of the footer, which rides on the keyboard. */
const KEYBOARD_CLEARANCE = 104;

interface QuestionPaneProps {
  audit: AuditDetail;
  questionId: string;
  /** The audit's findings; undefined until they are read. */
  findings: ReferencedFinding[] | undefined;
  conflicts: Conflict[];
  blockedCount: number;
}

export function QuestionPane({
  audit,
  questionId,
  findings,
  conflicts,
  blockedCount,
}: QuestionPaneProps): ReactNode {
  const styles = useStyles();
  const answerQuery = useAnswer(audit.id, questionId);
  // The question follows the answer, so text never shows under another question.
  const question = audit.checklist.questionsById.get(
    answerQuery.data?.questionId ?? "",
  );
  const isOfQuestion = (item: { questionId: string | null }) =>
    item.questionId === question?.id;
  return (
    <KeyboardAwareScrollView
      key={question?.id}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.content}>
        <QueryView query={answerQuery}>
          {(answer) =>
            question &&
            findings && (
              <AnswerEditor
                audit={audit}
                question={question}
                answer={answer}
                findings={findings.filter(isOfQuestion)}
                conflicts={conflicts.filter(isOfQuestion)}
                blockedCount={blockedCount}
              />
            )
          }
        </QueryView>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyleHook(({ isLarge }) => ({
  content: {
    alignSelf: "center",
    gap: 12,
    maxWidth: 960,
    paddingBottom: 24,
    paddingHorizontal: isLarge ? 32 : 16,
    paddingTop: 8,
    width: "100%",
  },
}));
