import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/common/components/FormTextField";
import { Text } from "@/common/components/Text";
import { FormDialog } from "@/common/forms/FormDialog";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useAutosaver } from "@/common/hooks/useAutosaver";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createAction } from "@/database/repositories/actions";
import type { Finding } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";

import { deleteActionDraft, saveActionDraft } from "../services/actionDraft";
import {
  assignmentSchema,
  toAssignmentFields,
  type AssignmentValues,
} from "../services/assignmentForm";
import { AssignmentFields } from "./AssignmentFields";

interface NewActionDialogProps {
  finding: Finding;
  initialValues: AssignmentValues;
  onDismiss: () => void;
}

/** Keeps its values as a draft until the action is assigned. */
export function NewActionDialog({
  finding: { id: findingId, description },
  initialValues,
  onDismiss,
}: NewActionDialogProps): ReactNode {
  const { t } = useTranslation("actions");
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const autosaver = useAutosaver();
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(assignmentSchema),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          autosaver.schedule(() => saveActionDraft(store, findingId, values)),
      }),
    [autosaver, findingId, form, store],
  );

  const submission = useFormSubmit(form, async (values) => {
    const fields = { ...toAssignmentFields(values), action: values.action };
    const actionId = await createAction(store, { findingId, fields });
    autosaver.schedule(() => deleteActionDraft(store, findingId));
    await autosaver.flush();
    onDismiss();
    navigation.navigate("CorrectiveAction", { actionId });
  });

  return (
    <FormDialog
      keepsValues
      title={t("add")}
      control={form.control}
      submission={submission}
      submitLabel={t("form.assign")}
      onDismiss={onDismiss}
    >
      <Text tone="muted" numberOfLines={3}>
        {description}
      </Text>
      <AssignmentFields control={form.control} />
      <FormTextField
        control={form.control}
        name="action"
        label={t("fields.action")}
        placeholder={t("placeholders.action")}
        multiline
        maxLength={TEXT_LIMITS.longText}
      />
    </FormDialog>
  );
}
