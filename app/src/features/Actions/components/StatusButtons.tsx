import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { flushAutosaves } from "@/common/feedback/autosave";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useTheme } from "@/common/theme/theme";
import { updateAction, type ActionItem } from "@/database/repositories/actions";
import type { ActionStatus } from "@/domain/records";

import { useOwnerName } from "../hooks/actionQueries";

/** The next status changes, for a user who may change the current status. */
export function StatusButtons({ action }: { action: ActionItem }): ReactNode {
  const { t } = useTranslation("actions");
  const { store } = useWorkspace();
  const style = useTheme().isPhone && styles.stretched;
  const owner = useOwnerName()(action);
  const { id, status, canVerify } = action;
  const isVerifiable = status === "done" && canVerify;
  const reopenLabel = t(isVerifiable ? "steps.sendBack" : "steps.reopen");

  async function changeStatus(nextStatus: ActionStatus): Promise<void> {
    await flushAutosaves();
    await updateAction(store, { id, fields: { status: nextStatus } });
  }

  // Its button replaces "Mark as done", so a double tap would otherwise verify.
  async function confirmVerification(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("steps.verifyTitle"),
      message: t("steps.verifyMessage"),
      confirmLabel: t("steps.confirmVerify"),
    });
    if (isConfirmed) await changeStatus("verified");
  }

  async function confirmReopening(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("steps.reopenTitle"),
      message: t("steps.reopenMessage", { owner }),
      confirmLabel: reopenLabel,
    });
    if (isConfirmed) await changeStatus("open");
  }

  return (
    <>
      {status === "open" && (
        <Button
          variant="primary"
          icon="check"
          label={t("steps.markDone")}
          onPress={() => runTask(() => changeStatus("done"))}
          style={style}
        />
      )}
      {status !== "open" && (
        <Button
          icon="undo-variant"
          label={reopenLabel}
          onPress={() => runTask(confirmReopening)}
          style={style}
        />
      )}
      {isVerifiable && (
        <Button
          variant="primary"
          icon="check-decagram"
          label={t("steps.verify")}
          onPress={() => runTask(confirmVerification)}
          style={style}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
