import type { ReactNode } from "react";
import { View } from "react-native";

import { FormScrollView } from "@/common/components/FormScrollView";
import { QueryView } from "@/common/components/QueryView";
import { createStyleHook } from "@/common/theme/createStyleHook";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import { getAnswerMark } from "@/domain/answers";
import type { Conflict } from "@/domain/conflicts";
import type { ReferencedFinding } from "@/domain/findings";
import { LateChangesNotice } from "@/features/Sync";

import { useAnswer } from "../hooks/useAnswer";
import { AnswerEditor } from "./AnswerEditor";

interface QuestionPaneProps {
  audit: AuditDetail;
  questionId: string;
  /** The audit's findings and conflicts; undefined until they are read. */
  findings: ReferencedFinding[] | undefined;
  conflicts: Conflict[] | undefined;
  blockedCount: number;
  footer: ReactNode;
}

export function QuestionPane({
  audit,
  questionId,
  findings,
  conflicts,
  blockedCount,
  footer,
}: QuestionPaneProps): ReactNode {
  const styles = useStyles();
  const answerQuery = useAnswer(
    { auditId: audit.id, questionId },
    getAnswerMark,
  );
  // The question follows the answer, so text never shows under another question.
  const question = audit.checklist.questionsById.get(
    answerQuery.data?.questionId ?? "",
  );
  return (
    <FormScrollView contentKey={question?.id} footer={footer}>
      <View style={styles.content}>
        {!audit.isEditable && <LateChangesNotice auditId={audit.id} />}
        <QueryView query={answerQuery}>
          {(answer) =>
            question &&
            findings &&
            conflicts && (
              <AnswerEditor
                audit={audit}
                question={question}
                answer={answer}
                auditFindings={findings}
                auditConflicts={conflicts}
                blockedCount={blockedCount}
              />
            )
          }
        </QueryView>
      </View>
    </FormScrollView>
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
