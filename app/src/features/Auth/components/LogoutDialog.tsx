import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Dialog } from "@/common/components/Dialog";
import { ListRow } from "@/common/components/ListRow";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { useIsOnline, useServices } from "@/common/hooks/useServices";
import type { UnsentChanges } from "@/session/SessionManager";

interface LogoutDialogProps {
  initialEntries: UnsentChanges[];
  onDismiss: () => void;
}

function hasSendableChanges(entries: UnsentChanges[]): boolean {
  return entries.some(
    ({ isMember, count, rejectedCount }) => isMember && count > rejectedCount,
  );
}

function countRejectedChanges(entries: UnsentChanges[]): number {
  return entries.reduce((sum, { rejectedCount }) => sum + rejectedCount, 0);
}

export function LogoutDialog({
  initialEntries,
  onDismiss,
}: LogoutDialogProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const { session } = useServices();
  const isOnline = useIsOnline();
  const [entries, setEntries] = useState(initialEntries);
  const [syncStatus, setSyncStatus] = useState<"idle" | "running" | "failed">(
    "idle",
  );
  const syncController = useRef<AbortController>(null);
  const canSync = isOnline && hasSendableChanges(entries);

  useEffect(() => () => syncController.current?.abort(), []);

  async function syncAndLogOut(): Promise<void> {
    syncController.current = new AbortController();
    const { signal } = syncController.current;
    setSyncStatus("running");
    try {
      const remainingEntries = await session.sendUnsentChanges(signal);
      if (signal.aborted) return;
      setEntries(remainingEntries);
      // What the list already named as staying does not block the logout.
      const hasNewRejections =
        countRejectedChanges(remainingEntries) > countRejectedChanges(entries);
      if (!hasSendableChanges(remainingEntries) && !hasNewRejections) {
        await session.signOut();
      }
    } finally {
      // The dialog is still mounted only if the logout did not happen.
      setSyncStatus("failed");
    }
  }

  function logOut(): Promise<void> {
    syncController.current?.abort();
    return session.signOut();
  }

  function describeEntry({
    count,
    rejectedCount,
    isMember,
  }: UnsentChanges): string {
    if (!isMember) return t("logout.unsendableCount", { count });
    const sendableCount = count - rejectedCount;
    return [
      sendableCount > 0 && t("logout.unsentCount", { count: sendableCount }),
      rejectedCount > 0 && t("logout.rejectedCount", { count: rejectedCount }),
    ]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <Dialog title={t("logout.title")} maxWidth={460} onDismiss={onDismiss}>
      <Text tone="muted">{t("logout.message")}</Text>
      <Card isFlush>
        {entries.map((entry, index) => (
          <ListRow
            key={entry.company.id}
            icon={
              hasSendableChanges([entry])
                ? "cloud-upload-outline"
                : "cloud-cancel-outline"
            }
            title={entry.company.name}
            description={describeEntry(entry)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t("logout.offline")}
        />
      )}
      {isOnline && syncStatus === "failed" && (
        <Banner tone="negative" message={t("logout.syncFailed")} />
      )}
      <Column gap={8}>
        {canSync && (
          <Button
            variant="primary"
            icon="sync"
            label={t("logout.syncAndLogOut")}
            isLoading={syncStatus === "running"}
            onPress={() => runTask(syncAndLogOut)}
          />
        )}
        <Button
          label={t("logout.keepOnDevice")}
          onPress={() => runTask(logOut)}
        />
        <Button variant="text" label={t("common:cancel")} onPress={onDismiss} />
      </Column>
    </Dialog>
  );
}
