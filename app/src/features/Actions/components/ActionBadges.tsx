import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { Text } from "@/common/components/Text";
import { countDays } from "@/common/format/calendarDate";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useToday } from "@/common/hooks/useToday";
import type { CorrectiveAction } from "@/domain/records";

import { getActionState, stateAppearances } from "../services/actionState";

interface ActionProps {
  action: CorrectiveAction;
}

export function ActionStateBadge({ action }: ActionProps): ReactNode {
  const { t } = useTranslation("actions");
  const state = getActionState(action, useToday());
  return <Badge label={t(`state.${state}`)} {...stateAppearances[state]} />;
}

/** "Due 3 Feb 2027", "Due today" or "5 days late". */
export function DueLabel({ action }: ActionProps): ReactNode {
  const { t } = useTranslation("actions");
  const { formatDate } = useFormatter();
  const daysLate = countDays(action.dueDate, useToday());
  if (action.status !== "open" || daysLate < 0) {
    return (
      <Text variant="caption" tone="muted">
        {t("due", { date: formatDate(action.dueDate) })}
      </Text>
    );
  }
  return (
    <Text variant="captionStrong" tone={daysLate > 0 ? "negative" : "warning"}>
      {daysLate > 0 ? t("daysLate", { count: daysLate }) : t("dueToday")}
    </Text>
  );
}
