import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormDialog } from "@/common/forms/FormDialog";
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

  return (
    <FormDialog
      title={t("form.change")}
      control={form.control}
      submission={submission}
      submitLabel={t("common:save")}
      onDismiss={onDismiss}
    >
      <AssignmentFields control={form.control} />
    </FormDialog>
  );
}
