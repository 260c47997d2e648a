import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "@/common/components/FormTextField";
import { Text } from "@/common/components/Text";
import { FormDialog } from "@/common/forms/FormDialog";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { reopenAudit } from "@/database/repositories/auditClosing";
import { TEXT_LIMITS } from "@/domain/text";

interface ReopenDialogProps {
  auditId: string;
  /** The dialog stays mounted while closed, so that it keeps a typed reason. */
  isOpen: boolean;
  onDismiss: () => void;
}

export function ReopenDialog({
  auditId,
  isOpen,
  onDismiss,
}: ReopenDialogProps): ReactNode {
  const { t } = useTranslation(["sync", "common"]);
  const { store } = useWorkspace();
  const form = useForm({
    defaultValues: { reason: "" },
    resolver: zodResolver(
      z.object({ reason: z.string().trim().min(1, t("common:required")) }),
    ),
  });

  const submission = useFormSubmit(form, async ({ reason }) => {
    await reopenAudit(store, { auditId, reason });
    form.reset();
    onDismiss();
  });

  if (!isOpen) return null;
  return (
    <FormDialog
      keepsValues
      title={t("reopen.button")}
      control={form.control}
      submission={submission}
      submitLabel={t("reopen.confirm")}
      onDismiss={onDismiss}
    >
      <Text tone="muted">{t("reopen.message")}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("reopen.reason")}
        multiline
        autoFocus
        maxLength={TEXT_LIMITS.reason}
      />
    </FormDialog>
  );
}
