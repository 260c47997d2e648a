import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { useUnreviewedConflicts } from "@/common/hooks/auditQueries";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

/** Leads from an audit to a question that has an unreviewed conflict. */
export function ConflictNotice({ auditId }: { auditId: string }): ReactNode {
  const { t } = useTranslation("history");
  const navigation = useAppNavigation();
  const conflicts = useUnreviewedConflicts(auditId).data ?? [];
  const questionIds = new Set(conflicts.map(({ questionId }) => questionId));
  const [questionId] = questionIds;
  if (questionId === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon="alert"
      message={t("conflict.notice", { count: questionIds.size })}
      action={{
        label: t("conflict.compare"),
        onPress: () =>
          navigation.navigate("QuestionStep", { auditId, questionId }),
      }}
    />
  );
}
