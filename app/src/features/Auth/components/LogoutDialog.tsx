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
  const canSync = isOnline && entries.some(({ isMember }) => isMember);

  useEffect(() => () => syncController.current?.abort(), []);

  async function syncAndLogOut(): Promise<void> {
    syncController.current = new AbortController();
    const { signal } = syncController.current;
    setSyncStatus("running");
    try {
      const remainingEntries = await session.sendUnsentChanges(signal);
      if (signal.aborted) return;
      setEntries(remainingEntries);
      // A former company's changes cannot be sent, as the list said.
      if (!remainingEntries.some(({ isMember }) => isMember)) {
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

  return (
    <Dialog title={t("logout.title")} maxWidth={460} onDismiss={onDismiss}>
      <Text tone="muted">{t("logout.message")}</Text>
      <Card isFlush>
        {entries.map(({ company, count, isMember }, index) => (
          <ListRow
            key={company.id}
            icon={isMember ? "cloud-upload-outline" : "cloud-cancel-outline"}
            title={company.name}
            description={t(
              isMember ? "logout.unsentCount" : "logout.unsendableCount",
              { count },
            )}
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
