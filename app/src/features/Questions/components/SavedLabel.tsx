import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Text } from "@/common/components/Text";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { AnswerKey } from "@/database/repositories/answers";

import { useAnswer } from "../hooks/useAnswer";

export function SavedLabel(answerKey: AnswerKey): ReactNode {
  const { t } = useTranslation("questions");
  const { formatRecentTime } = useFormatter();
  const { user } = useWorkspace();
  const getMemberName = useMemberName();
  const answer = useAnswer(answerKey, ({ updatedAt, updatedBy }) => ({
    updatedAt,
    updatedBy,
  })).data;
  if (!answer?.updatedBy) return null;
  const time = formatRecentTime(answer.updatedAt);
  return (
    <Text variant="caption" tone="muted" isCentered>
      {answer.updatedBy === user.id
        ? t("savedAt", { time })
        : t("savedBy", { time, name: getMemberName(answer.updatedBy) })}
    </Text>
  );
}
