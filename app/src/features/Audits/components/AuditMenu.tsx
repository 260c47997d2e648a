import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OverflowMenu } from "@/common/components/OverflowMenu";
import { runTask, showMessage } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useIsPlanner, useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { AuditSummary } from "@/database/repositories/auditQueries";
import { cancelAudit } from "@/database/repositories/audits";
import { ReopenDialog } from "@/features/Sync";

export function AuditMenu({ audit }: { audit: AuditSummary }): ReactNode {
  const { t } = useTranslation(["audits", "sync"]);
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const isPlanner = useIsPlanner();
  const [isReopening, setIsReopening] = useState(false);
  const { id: auditId, title, progress, isEditable } = audit;
  const hasResults = progress.toDo < progress.total;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("detail.cancelTitle"),
      message: t("detail.cancelMessage", { title }),
      confirmLabel: t("detail.cancel"),
      cancelLabel: t("detail.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelAudit(store, auditId);
    navigation.goBack();
    showMessage(t("detail.cancelled"));
  }

  return (
    <>
      <OverflowMenu
        title={title}
        isOutlined
        items={[
          isEditable &&
            audit.status !== "planned" && {
              title: t("detail.collectSignature"),
              icon: "draw",
              onPress: () => navigation.navigate("Signature", { auditId }),
            },
          isPlanner &&
            isEditable && {
              title: t("detail.edit"),
              icon: "pencil-outline",
              onPress: () => navigation.navigate("AuditForm", { auditId }),
            },
          isPlanner && {
            title: t("detail.scheduleAgain"),
            icon: "calendar-refresh-outline",
            onPress: () =>
              navigation.navigate("AuditForm", { sourceAuditId: auditId }),
          },
          isPlanner &&
            isEditable &&
            !hasResults && {
              title: t("detail.cancel"),
              icon: "calendar-remove-outline",
              tone: "negative",
              onPress: () => runTask(confirmCancellation),
            },
          isPlanner &&
            audit.status === "closed" && {
              title: t("sync:reopen.button"),
              icon: "lock-open-variant-outline",
              onPress: () => setIsReopening(true),
            },
        ]}
      />
      <ReopenDialog
        auditId={auditId}
        isOpen={isReopening}
        onDismiss={() => setIsReopening(false)}
      />
    </>
  );
}
