import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "@/common/components/FormTextField";
import { FormDialog } from "@/common/forms/FormDialog";
import { useFormSubmit } from "@/common/forms/useFormSubmit";

import { MAX_LABEL_LENGTH } from "../services/annotation";

interface LabelDialogProps {
  onSubmit: (text: string) => void;
  onDismiss: () => void;
}

export function LabelDialog({
  onSubmit,
  onDismiss,
}: LabelDialogProps): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const form = useForm({
    defaultValues: { text: "" },
    resolver: zodResolver(
      z.object({ text: z.string().trim().min(1, t("common:required")) }),
    ),
  });
  const submission = useFormSubmit(form, ({ text }) => onSubmit(text));
  return (
    <FormDialog
      title={t("editor.tool.label")}
      control={form.control}
      submission={submission}
      submitLabel={t("editor.addLabel")}
      onDismiss={onDismiss}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label={t("editor.labelText")}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </FormDialog>
  );
}
