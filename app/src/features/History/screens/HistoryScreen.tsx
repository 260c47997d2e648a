import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { ScreenList } from "@/common/components/ScreenList";
import { Text } from "@/common/components/Text";
import { CHECKLIST_ENTITIES, useAudit } from "@/common/hooks/auditQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import type { ScreenProps } from "@/common/navigation/routes";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";
import {
  listHistory,
  type HistoryEntry,
} from "@/database/repositories/history";

import { HistoryRow } from "../components/HistoryRow";
import { SnapshotDialog } from "../components/SnapshotDialog";

export function HistoryScreen({ route }: ScreenProps<"History">): ReactNode {
  const { auditId } = route.params;
  const { t } = useTranslation("history");
  const [openEntry, setOpenEntry] = useState<HistoryEntry | null>(null);
  const auditQuery = useAudit(auditId);
  const historyQuery = useStoreQuery({
    key: ["history"],
    auditId,
    entities: [...CHECKLIST_ENTITIES, "history", "snapshots", "answers"],
    read: (store) => listHistory(store, auditId),
  });
  const audit = auditQuery.data;
  if (!audit) return <AuditFallback query={auditQuery} />;
  return (
    <Screen
      title={t("title")}
      eyebrow={audit.title}
      isScrollable={historyQuery.data?.length === 0}
      maxWidth={READING_MAX_WIDTH}
    >
      <QueryView query={historyQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState
              icon="history"
              title={t("emptyTitle")}
              message={t("emptyMessage")}
            />
          ) : (
            <ScreenList
              data={entries}
              renderItem={({ item }) => (
                <HistoryRow
                  entry={item}
                  checklist={audit.checklist}
                  onPress={() => setOpenEntry(item)}
                />
              )}
              ListFooterComponent={
                <Text variant="caption" tone="muted" isCentered>
                  {t("hint")}
                </Text>
              }
            />
          )
        }
      </QueryView>
      {openEntry && (
        <SnapshotDialog
          audit={audit}
          entry={openEntry}
          onDismiss={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
