import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { Dialog } from "@/common/components/Dialog";
import { Row } from "@/common/components/Stack";
import {
  useAnswerMarks,
  useFindings,
  useUnreviewedConflicts,
} from "@/common/hooks/auditQueries";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { calculateStatistics } from "@/domain/progress";

import { useStepNavigation, type StepSource } from "../hooks/useStepNavigation";
import { findNextToDo } from "../services/jumpListItems";
import { JumpList } from "./JumpList";
import { QuestionPane } from "./QuestionPane";
import { StepFooter } from "./StepFooter";
import { StepHeader } from "./StepHeader";

interface QuestionStepProps {
  source: StepSource;
  requestedQuestionId: string | undefined;
}

export function QuestionStep({
  source,
  requestedQuestionId,
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation("questions");
  const { isWide } = useTheme();
  const styles = useStyles();
  const { audit } = source;
  const { checklist } = audit;
  const [isJumpListOpen, setIsJumpListOpen] = useState(false);
  const answers = useAnswerMarks(audit.id);
  const findings = useFindings(audit.id).data;
  const conflicts = useUnreviewedConflicts(audit.id).data;
  const { progress } = useMemo(
    () => calculateStatistics(checklist, [...answers.values()]),
    [answers, checklist],
  );

  const { question, blockedCount, openQuestion } = useStepNavigation(
    source,
    requestedQuestionId,
    (questionId) =>
      answers.get(questionId)?.result === "negative" &&
      !findings?.some((finding) => finding.questionId === questionId),
  );

  const conflictQuestionIds = useMemo(
    () => new Set(conflicts?.map(({ questionId }) => questionId)),
    [conflicts],
  );
  const jumpListProps = {
    checklist,
    conflictQuestionIds,
    answers,
    currentQuestion: question,
  };

  return (
    <SafeAreaView style={styles.screen}>
      <StepHeader
        audit={audit}
        question={question}
        progress={progress}
        findingCount={findings?.length ?? 0}
        onOpenJumpList={() => setIsJumpListOpen(true)}
      />
      <Row fill gap={0} align="stretch">
        {isWide && (
          <KeyboardAvoidingView
            automaticOffset
            behavior="padding"
            style={styles.sidePane}
          >
            <JumpList {...jumpListProps} onSelect={openQuestion} />
          </KeyboardAvoidingView>
        )}
        <View style={styles.mainPane}>
          <QuestionPane
            audit={audit}
            questionId={question.id}
            findings={findings}
            conflicts={conflicts}
            blockedCount={blockedCount}
            footer={
              <StepFooter
                audit={audit}
                question={question}
                nextToDo={findNextToDo(checklist, answers, question)}
                onOpenQuestion={openQuestion}
              />
            }
          />
        </View>
      </Row>
      {isJumpListOpen && !isWide && (
        <Dialog
          title={t("jumpList.title")}
          isFullHeight
          onDismiss={() => setIsJumpListOpen(false)}
        >
          <JumpList
            {...jumpListProps}
            onSelect={(questionId) => {
              setIsJumpListOpen(false);
              openQuestion(questionId);
            }}
          />
        </Dialog>
      )}
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, isLarge }) => ({
  screen: { backgroundColor: colors.surface, flex: 1 },
  sidePane: {
    borderEndColor: colors.border,
    borderEndWidth: 1,
    width: isLarge ? 340 : 290,
  },
  mainPane: { backgroundColor: colors.background, flex: 1, minWidth: 0 },
}));
