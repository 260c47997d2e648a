import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { runTask } from "@/common/feedback/messages";
import { useServices } from "@/common/hooks/useServices";
import type { UnsentChanges } from "@/session/SessionManager";

import { LogoutDialog } from "./LogoutDialog";

/** Logs out at once, or asks first if any company has unsent changes. */
export function LogoutButton(): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const [unsentChanges, setUnsentChanges] = useState<UnsentChanges[]>([]);

  async function requestLogout(): Promise<void> {
    const entries = await session.listUnsentChanges();
    if (entries.length === 0) await session.signOut();
    else setUnsentChanges(entries);
  }

  return (
    <>
      <Button
        variant="danger"
        icon="logout"
        label={t("logout.button")}
        onPress={() => runTask(requestLogout)}
      />
      {unsentChanges.length > 0 && (
        <LogoutDialog
          initialEntries={unsentChanges}
          onDismiss={() => setUnsentChanges([])}
        />
      )}
    </>
  );
}
