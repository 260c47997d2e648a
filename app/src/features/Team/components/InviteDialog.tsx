import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { ChipGroup } from "@/common/components/ChipGroup";
import { Field } from "@/common/components/Field";
import { FormTextField } from "@/common/components/FormTextField";
import { emailInputProps, emailSchema } from "@/common/forms/emailField";
import { FormDialog } from "@/common/forms/FormDialog";
import { MailLanguageField } from "@/common/forms/MailLanguageField";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useLanguage } from "@/common/hooks/useLanguage";

import { useTeamActions } from "../hooks/useTeamActions";

const ROLES = ["auditor", "planner"] as const;

const inviteSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
  language: z.enum(["en", "es"]),
});

export function InviteDialog({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const { t } = useTranslation(["team", "auth", "common"]);
  const { inviteMember } = useTeamActions();
  const language = useLanguage();
  const form = useForm<z.infer<typeof inviteSchema>>({
    resolver: zodResolver(inviteSchema),
    defaultValues: { email: "", role: "auditor", language },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      await inviteMember(values);
      onDismiss();
    },
    { errorFields: { already_member: "email", invalid_request: "email" } },
  );

  return (
    <FormDialog
      title={t("invite.title")}
      control={form.control}
      submission={submission}
      submitLabel={t("invite.submit")}
      submitIcon="send-outline"
      onDismiss={onDismiss}
    >
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t("auth:form.email")}
        icon="email-outline"
        autoComplete="off"
        onSubmitEditing={submission.submit}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => (
          <Field label={t("role.label")} hint={t(`role.hint.${field.value}`)}>
            <ChipGroup
              label={t("role.label")}
              options={ROLES.map((value) => ({
                value,
                label: t(`common:role.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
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
