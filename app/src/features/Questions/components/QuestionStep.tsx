import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { Dialog } from "@/common/components/Dialog";
import { Row } from "@/common/components/Stack";
import {
  useFindings,
  useUnreviewedConflicts,
} from "@/common/hooks/auditQueries";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";

import { useStepNavigation, type StepSource } from "../hooks/useStepNavigation";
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
  const [isJumpListOpen, setIsJumpListOpen] = useState(false);
  const { data: findings, isPending } = useFindings(audit.id);
  const conflicts = useUnreviewedConflicts(audit.id).data;

  const { question, blockedCount, openQuestion } = useStepNavigation(
    source,
    requestedQuestionId,
    findings,
  );

  const conflictQuestionIds = useMemo(
    () => new Set(conflicts?.map(({ questionId }) => questionId)),
    [conflicts],
  );
  // The side pane fills after the question, which needs the findings.
  const hasSideList = useDeferredValue(!isPending, false);
  const jumpListProps = {
    auditId: audit.id,
    checklist: audit.checklist,
    conflictQuestionIds,
    currentQuestion: question,
  };

  return (
    <SafeAreaView style={styles.screen}>
      <StepHeader
        audit={audit}
        question={question}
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
            {hasSideList && (
              <JumpList {...jumpListProps} onSelect={openQuestion} />
            )}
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
