import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/common/components/Button";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask } from "@/common/feedback/messages";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { Finding } from "@/domain/records";

import { useCanManageActions } from "../hooks/actionQueries";
import { loadActionDraft } from "../services/actionDraft";
import type { AssignmentValues } from "../services/assignmentForm";
import { NewActionDialog } from "./NewActionDialog";

interface AddActionButtonProps {
  finding: Finding;
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a user who does not manage the audit's actions. */
export function AddActionButton({
  finding,
  ...buttonProps
}: AddActionButtonProps): ReactNode {
  const { t } = useTranslation("actions");
  const { store } = useWorkspace();
  const canAdd = useCanManageActions(finding.auditId);
  const [draft, setDraft] = useState<AssignmentValues | null>(null);
  if (!canAdd) return null;

  async function openDialog(): Promise<void> {
    await flushAutosaves();
    setDraft(await loadActionDraft(store, finding.id));
  }

  return (
    <>
      <Button
        {...buttonProps}
        variant="text"
        icon="checkbox-marked-circle-plus-outline"
        label={t("add")}
        onPress={() => runTask(openDialog)}
      />
      {draft && (
        <NewActionDialog
          finding={finding}
          initialValues={draft}
          onDismiss={() => setDraft(null)}
        />
      )}
    </>
  );
}
