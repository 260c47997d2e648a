import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { OverflowMenu } from "@/common/components/OverflowMenu";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { deleteFinding } from "@/database/repositories/findings";
import type { ReferencedFinding } from "@/domain/findings";

import { RevisionsDialog } from "./RevisionsDialog";

interface FindingMenuProps {
  finding: ReferencedFinding;
  isReadOnly: boolean;
}

export function FindingMenu({
  finding,
  isReadOnly,
}: FindingMenuProps): ReactNode {
  const { t } = useTranslation("findings");
  const { store } = useWorkspace();
  const [isShowingRevisions, setIsShowingRevisions] = useState(false);
  const { reference } = finding;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("deleteTitle", { reference }),
      message: t("deleteMessage"),
      confirmLabel: t("delete"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteFinding(store, finding.id);
  }

  return (
    <>
      <OverflowMenu
        title={`${t("finding")} ${reference}`}
        label={t("actions", { reference })}
        items={[
          finding.revisions.length > 1 && {
            title: t("revisions"),
            icon: "history",
            onPress: () => setIsShowingRevisions(true),
          },
          !isReadOnly && {
            title: t("delete"),
            icon: "trash-can-outline",
            tone: "negative",
            onPress: () => runTask(confirmDeletion),
          },
        ]}
      />
      {isShowingRevisions && (
        <RevisionsDialog
          finding={finding}
          onDismiss={() => setIsShowingRevisions(false)}
        />
      )}
    </>
  );
}
