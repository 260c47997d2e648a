import type { ReactNode } from "react";
import { type Control, type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import type { IconName } from "@/common/components/Icon";
import { runTask } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";

import type { FormSubmit } from "./useFormSubmit";

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  control: Control<Values>;
  submission: FormSubmit;
  submitLabel: string;
  submitIcon?: IconName;
  /** A button before Cancel, such as Delete. */
  extraAction?: ReactNode;
  /** The caller keeps the values after `onDismiss`, so closing asks nothing. */
  keepsValues?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A form's dialog. It shows a refusal, and asks before it discards edits. */
export function FormDialog<Values extends FieldValues>({
  title,
  control,
  submission: { submit, isSubmitting, errorMessage },
  submitLabel,
  submitIcon,
  extraAction,
  keepsValues = false,
  onDismiss,
  children,
}: FormDialogProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t("discardPrompt.title"),
      message: t("discardPrompt.message"),
      confirmLabel: t("discardPrompt.discard"),
      cancelLabel: t("discardPrompt.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) onDismiss();
  }

  function requestDismissal(): void {
    if (isDirty && !keepsValues) runTask(confirmDiscard);
    else onDismiss();
  }

  return (
    <Dialog
      title={title}
      onDismiss={requestDismissal}
      actions={
        <>
          {extraAction}
          <Button
            variant="text"
            label={t("cancel")}
            onPress={requestDismissal}
          />
          <Button
            variant="primary"
            icon={submitIcon}
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      {errorMessage && <Banner tone="negative" message={errorMessage} />}
    </Dialog>
  );
}
