import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import { Badge } from "@/common/components/Badge";
import { Button } from "@/common/components/Button";
import { Byline } from "@/common/components/Byline";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { ScreenList } from "@/common/components/ScreenList";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { useAudit } from "@/common/hooks/auditQueries";
import { useIsPlanner, useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";
import {
  applyLateChanges,
  type LateChangeItem,
} from "@/database/repositories/lateChanges";

import { ChangeCard } from "../components/ChangeCard";
import { ReopenDialog } from "../components/ReopenDialog";
import { useLateChanges } from "../hooks/syncQueries";

export function LateChangesScreen({
  route,
}: ScreenProps<"LateChanges">): ReactNode {
  const { auditId } = route.params;
  const { t } = useTranslation("sync");
  const { store } = useWorkspace();
  const isPlanner = useIsPlanner();
  const [isReopening, setIsReopening] = useState(false);
  const auditQuery = useAudit(auditId);
  const changesQuery = useLateChanges(auditId);
  const audit = auditQuery.data;
  if (!audit) return <AuditFallback query={auditQuery} />;

  const isClosed = audit.status === "closed";
  const canApply = isPlanner && !isClosed;
  const unappliedIds =
    changesQuery.data
      ?.filter(({ appliedAt }) => appliedAt === null)
      .map(({ id }) => id) ?? [];
  const apply = (ids: string[]) => runTask(() => applyLateChanges(store, ids));

  function renderItem({ item }: { item: LateChangeItem }) {
    const applyButton = canApply && (
      <Button
        variant="tonal"
        label={t("late.apply")}
        onPress={() => apply([item.id])}
      />
    );
    return (
      <ChangeCard
        change={item.change}
        caption={<Byline userId={item.createdBy} timestamp={item.receivedAt} />}
        actions={
          item.appliedAt === null ? (
            applyButton
          ) : (
            <Badge tone="positive" icon="check" label={t("late.applied")} />
          )
        }
      />
    );
  }

  return (
    <Screen
      title={t("late.title")}
      eyebrow={audit.title}
      isScrollable={false}
      maxWidth={READING_MAX_WIDTH}
      actions={
        <>
          {isPlanner && isClosed && (
            <Button
              variant="primary"
              icon="lock-open-variant-outline"
              label={t("reopen.button")}
              onPress={() => setIsReopening(true)}
            />
          )}
          {canApply && unappliedIds.length > 0 && (
            <Button
              variant="primary"
              icon="check-all"
              label={t("late.applyAll")}
              onPress={() => apply(unappliedIds)}
            />
          )}
        </>
      }
    >
      <Text tone="muted">
        {t(isClosed ? "late.closedHint" : "late.openHint")}
      </Text>
      <QueryView query={changesQuery}>
        {(changes) => (
          <ScreenList
            data={changes}
            renderItem={renderItem}
            ListEmptyComponent={
              <EmptyState
                icon="inbox-outline"
                title={t("late.emptyTitle")}
                message={t("late.emptyMessage")}
              />
            }
          />
        )}
      </QueryView>
      <ReopenDialog
        auditId={auditId}
        isOpen={isReopening}
        onDismiss={() => setIsReopening(false)}
      />
    </Screen>
  );
}
