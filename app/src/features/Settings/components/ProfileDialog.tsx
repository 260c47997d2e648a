import { zodResolver } from "@hookform/resolvers/zod";
import i18next from "i18next";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormTextField } from "@/common/components/FormTextField";
import { FormDialog } from "@/common/forms/FormDialog";
import { MailLanguageField } from "@/common/forms/MailLanguageField";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useServices } from "@/common/hooks/useServices";
import type { User } from "@/domain/records";
import { TEXT_LIMITS } from "@/domain/text";

const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, { error: () => i18next.t("required") }),
  language: z.enum(["en", "es"]),
});

interface ProfileDialogProps {
  user: User;
  onDismiss: () => void;
}

export function ProfileDialog({
  user,
  onDismiss,
}: ProfileDialogProps): ReactNode {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName, language: user.language },
  });
  const submission = useFormSubmit(form, async (values) => {
    await session.updateProfile(values);
    onDismiss();
  });

  return (
    <FormDialog
      title={t("account.editProfile")}
      control={form.control}
      submission={submission}
      submitLabel={t("common:save")}
      onDismiss={onDismiss}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("auth:form.name")}
        hint={t("auth:form.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={TEXT_LIMITS.name}
        onSubmitEditing={submission.submit}
      />
      <Controller
        control={form.control}
        name="language"
        render={({ field }) => (
          <MailLanguageField value={field.value} onChange={field.onChange} />
        )}
      />
    </FormDialog>
  );
}
