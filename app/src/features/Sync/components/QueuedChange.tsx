import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { Text } from "@/common/components/Text";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask } from "@/common/feedback/messages";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { discardChanges, type QueueItem } from "@/database/repositories/queue";

import { confirmDiscard } from "../services/confirmDiscard";
import { ChangeCard } from "./ChangeCard";

interface QueuedChangeProps {
  item: QueueItem;
  onRetry: () => void;
}

export function QueuedChange({ item, onRetry }: QueuedChangeProps): ReactNode {
  const { t } = useTranslation(["sync", "common"]);
  const { formatRecentTime } = useFormatter();
  const { store } = useWorkspace();
  const { state, reason } = item;
  const time = formatRecentTime(item.queuedAt);

  function describeProblem(): string | undefined {
    if (state === "pending") return undefined;
    if (state === "failed") return t("queue.failed");
    if (reason === "audit_closed") return t("queue.late");
    return t("queue.rejected", { reason: getErrorMessage({ code: reason }) });
  }

  async function discardChange(): Promise<void> {
    if (await confirmDiscard(t)) await discardChanges(store, [item.id]);
  }

  return (
    <ChangeCard
      change={item.change}
      isRejected={state === "rejected"}
      caption={
        <Text variant="caption" tone="muted">
          {item.auditTitle
            ? `${item.auditTitle} · ${time}`
            : t("queue.editedAt", { time })}
        </Text>
      }
      problem={describeProblem()}
      actions={
        state !== "pending" && (
          <>
            {state === "rejected" && (
              <Button
                variant="text"
                label={t("queue.discard")}
                onPress={() => runTask(discardChange)}
              />
            )}
            {item.isRetryable && (
              <Button
                variant="tonal"
                icon="refresh"
                label={t("common:retry")}
                onPress={onRetry}
              />
            )}
          </>
        )
      }
    />
  );
}
