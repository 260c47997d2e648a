import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Byline } from "@/common/components/Byline";
import { Dialog } from "@/common/components/Dialog";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { flushAutosaves } from "@/common/feedback/autosave";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { resolveConflict } from "@/database/repositories/conflicts";
import type { NumberedQuestion } from "@/domain/checklist";
import type { Conflict } from "@/domain/conflicts";
import type { Answer } from "@/domain/records";
import { useAnswerReplacement } from "@/features/Findings";

import { AnswerVersion } from "./AnswerVersion";

interface ConflictBannerProps {
  question: NumberedQuestion;
  answer: Answer;
  /** The question's newest unreviewed conflict. */
  conflict: Conflict;
  isReadOnly: boolean;
}

export function ConflictBanner({
  question,
  answer,
  conflict,
  isReadOnly,
}: ConflictBannerProps): ReactNode {
  const { t } = useTranslation("history");
  const { store } = useWorkspace();
  const getMemberName = useMemberName();
  const replaceAnswers = useAnswerReplacement(conflict.auditId);
  const { submit } = useSingleSubmission({ isRepeatable: true });
  const [isComparing, setIsComparing] = useState(false);
  const { displacedAnswer } = conflict;
  const colleagueId = [answer.updatedBy, displacedAnswer.updatedBy].find(
    (userId) => userId !== store.userId,
  );

  function keepVersion(
    keep: "current" | "displaced",
    kept: Answer,
  ): Promise<void> {
    const change = {
      questionId: question.id,
      before: answer.result,
      after: kept.result,
    };
    return replaceAnswers([change], async () => {
      setIsComparing(false);
      await flushAutosaves();
      await resolveConflict(store, { snapshotId: conflict.id, keep });
    });
  }

  function renderVersion(version: "current" | "displaced", shown: Answer) {
    return (
      <AnswerVersion
        label={t(`conflict.${version}`)}
        answer={shown}
        byline={<Byline userId={shown.updatedBy} timestamp={shown.updatedAt} />}
        action={
          !isReadOnly && (
            <Button
              variant="tonal"
              label={t("conflict.keep")}
              onPress={() => submit(() => keepVersion(version, shown))}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="alert"
        message={
          colleagueId
            ? t("conflict.banner", { name: getMemberName(colleagueId) })
            : t("conflict.ownBanner")
        }
        action={{
          label: t("conflict.compare"),
          onPress: () => setIsComparing(true),
        }}
      />
      {isComparing && (
        <Dialog
          title={t("conflict.title", { number: question.number })}
          maxWidth={720}
          onDismiss={() => setIsComparing(false)}
        >
          <Text tone="muted">{question.text}</Text>
          <Row wrap gap={12} align="stretch">
            {renderVersion("current", answer)}
            {renderVersion("displaced", displacedAnswer)}
          </Row>
          {!isReadOnly && (
            <Text variant="caption" tone="muted">
              {t("conflict.hint")}
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}
