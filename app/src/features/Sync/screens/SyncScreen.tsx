import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { ScreenList } from "@/common/components/ScreenList";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { READING_MAX_WIDTH } from "@/common/theme/tokens";

import { QueuedChange } from "../components/QueuedChange";
import { QueuedFile } from "../components/QueuedFile";
import { RefusedTextCard } from "../components/RefusedTextCard";
import { SyncStatusCard } from "../components/SyncStatusCard";
import {
  isRetryable,
  listQueueEntries,
  retryEntries,
  type QueueEntry,
} from "../services/queueEntries";

type ListItem = QueueEntry | { kind: "heading"; id: "problems" | "waiting" };

function addHeading(
  id: "problems" | "waiting",
  entries: QueueEntry[],
): ListItem[] {
  return entries.length > 0 ? [{ kind: "heading", id }, ...entries] : [];
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation("sync");
  const { store, sync, company } = useWorkspace();
  const entriesQuery = useStoreQuery({
    key: ["queueEntries"],
    entities: ["queue", "media", "audits", "drafts"],
    read: listQueueEntries,
  });
  const problems =
    entriesQuery.data?.filter(({ hasProblem }) => hasProblem) ?? [];
  const retryable = problems.filter(isRetryable);

  function retry(entries: QueueEntry[]): void {
    runTask(() => retryEntries(store, entries).then(sync.sync));
  }

  function renderItem({ item }: { item: ListItem }) {
    switch (item.kind) {
      case "heading":
        return (
          <Row justify="space-between" style={styles.heading}>
            <Text role="heading" variant="heading">
              {t(`queue.${item.id}`)}
            </Text>
            {item.id === "problems" && retryable.length > 1 && (
              <Button
                variant="text"
                label={t("queue.retryAll")}
                onPress={() => retry(retryable)}
              />
            )}
          </Row>
        );
      case "change":
        return <QueuedChange item={item.item} onRetry={() => retry([item])} />;
      case "text":
        return <RefusedTextCard refusedText={item.refusedText} />;
      case "file":
        return (
          <QueuedFile
            mediaFile={item.mediaFile}
            hasFailed={item.hasProblem}
            onRetry={() => retry([item])}
          />
        );
    }
  }

  return (
    <Screen
      title={t("title")}
      eyebrow={company.name}
      isScrollable={false}
      maxWidth={READING_MAX_WIDTH}
    >
      <QueryView query={entriesQuery}>
        {(entries) => (
          <ScreenList
            data={[
              ...addHeading("problems", problems),
              ...addHeading(
                "waiting",
                entries.filter(({ hasProblem }) => !hasProblem),
              ),
            ]}
            renderItem={renderItem}
            getItemType={({ kind }) => kind}
            ListHeaderComponent={SyncStatusCard}
            ListEmptyComponent={
              <EmptyState
                icon="inbox-outline"
                title={t("queue.emptyTitle")}
                message={t("queue.emptyMessage")}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { minHeight: 56, paddingTop: 8 } });
