import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OverflowMenu } from "@/common/components/OverflowMenu";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { deleteAction, type ActionItem } from "@/database/repositories/actions";

export function ActionMenu({ action }: { action: ActionItem }): ReactNode {
  const { t } = useTranslation("actions");
  const { store } = useWorkspace();
  const navigation = useAppNavigation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("deleteTitle"),
      message: t("deleteMessage"),
      confirmLabel: t("delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await flushAutosaves();
    await deleteAction(store, action.id);
    navigation.goBack();
  }

  return (
    <OverflowMenu
      title={t("action")}
      isOutlined
      items={[
        {
          title: t("openAudit"),
          description: action.audit.title,
          icon: "clipboard-text-outline",
          onPress: () =>
            navigation.navigate("AuditDetail", { auditId: action.auditId }),
        },
        action.canVerify && {
          title: t("delete"),
          icon: "trash-can-outline",
          tone: "negative",
          onPress: () => runTask(confirmDeletion),
        },
      ]}
    />
  );
}
