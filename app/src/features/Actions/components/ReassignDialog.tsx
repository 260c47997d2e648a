import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Dialog } from "@/common/components/Dialog";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { updateAction } from "@/database/repositories/actions";
import { getChangedFields } from "@/domain/fieldPatch";
import type { CorrectiveAction } from "@/domain/records";

import {
  assignmentSchema,
  toAssignmentFields,
  toAssignmentValues,
} from "../services/assignmentForm";
import { AssignmentFields } from "./AssignmentFields";

interface ReassignDialogProps {
  action: CorrectiveAction;
  onDismiss: () => void;
}

export function ReassignDialog({
  action,
  onDismiss,
}: ReassignDialogProps): ReactNode {
  const { t } = useTranslation(["actions", "common"]);
  const { store } = useWorkspace();
  const [initialValues] = useState(() => toAssignmentValues(action));
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(assignmentSchema),
  });

  const submission = useFormSubmit(form, async (values) => {
    // Untouched fields are left out, so a colleague's edit of them stands.
    const fields = getChangedFields(
      toAssignmentFields(initialValues),
      toAssignmentFields(values),
    );
    await updateAction(store, { id: action.id, fields });
    onDismiss();
  });

  async function confirmDismissal(): Promise<void> {
    const changes = getChangedFields(initialValues, form.getValues());
    const hasTypedText = Boolean(changes.ownerName || changes.ownerEmail);
    const isConfirmed =
      !hasTypedText ||
      (await askConfirmation({
        title: t("form.discardTitle"),
        message: t("form.discardMessage"),
        confirmLabel: t("form.discard"),
        cancelLabel: t("form.keepEditing"),
        isDestructive: true,
      }));
    if (isConfirmed) onDismiss();
  }

  return (
    <Dialog
      title={t("form.change")}
      onDismiss={() => runTask(confirmDismissal)}
      actions={
        <SubmitButton label={t("common:save")} submission={submission} />
      }
    >
      <AssignmentFields control={form.control} />
    </Dialog>
  );
}
