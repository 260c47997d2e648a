import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { EmptyState } from "@/common/components/EmptyState";
import { Panes } from "@/common/components/Panes";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";

import { ActionStateBadge } from "../components/ActionBadges";
import { ActionMenu } from "../components/ActionMenu";
import { AssignmentCard } from "../components/AssignmentCard";
import { ProgressCard } from "../components/ProgressCard";
import { ReassignDialog } from "../components/ReassignDialog";
import { ResponseCard } from "../components/ResponseCard";
import { SourceFindingCard } from "../components/SourceFindingCard";
import { StatusButtons } from "../components/StatusButtons";
import { useAction } from "../hooks/actionQueries";

export function CorrectiveActionScreen({
  route,
}: ScreenProps<"CorrectiveAction">): ReactNode {
  const { t } = useTranslation("actions");
  const { isWide, isPhone } = useTheme();
  const actionQuery = useAction(route.params.actionId);
  const action = actionQuery.data;
  // Not in the card, which rotation moves to the other pane and so remounts.
  const [isReassigning, setIsReassigning] = useState(false);

  if (!action) {
    return (
      <Screen title={t("action")}>
        <QueryView query={actionQuery}>
          {() => (
            <EmptyState
              icon="clipboard-check-outline"
              tone="neutral"
              title={t("detail.unavailableTitle")}
              message={t("detail.unavailableMessage")}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const isReadOnly = !action.canEdit || action.status === "verified";
  const assignment = (
    <AssignmentCard
      action={action}
      isReadOnly={isReadOnly}
      onEdit={() => setIsReassigning(true)}
    />
  );
  const canChangeStatus =
    action.status === "verified" ? action.canVerify : action.canEdit;
  const statusButtons = canChangeStatus && <StatusButtons action={action} />;
  return (
    <Screen
      title={t("action")}
      eyebrow={`${action.audit.title} · ${action.audit.site}`}
      badge={<ActionStateBadge action={action} />}
      toolbar={<ActionMenu action={action} />}
      actions={!isPhone && statusButtons}
      footer={isPhone && statusButtons}
    >
      {isReadOnly && (
        <Banner
          icon="lock-outline"
          message={t(action.canEdit ? "detail.locked" : "detail.readOnly")}
        />
      )}
      <Panes
        main={
          <>
            <SourceFindingCard action={action} />
            {!isWide && assignment}
            <ResponseCard action={action} isReadOnly={isReadOnly} />
          </>
        }
        side={
          <>
            {isWide && assignment}
            <ProgressCard action={action} />
          </>
        }
      />
      {isReassigning && (
        <ReassignDialog
          action={action}
          onDismiss={() => setIsReassigning(false)}
        />
      )}
    </Screen>
  );
}
