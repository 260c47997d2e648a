import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import { FormTextField } from "@/common/components/FormTextField";
import { Text } from "@/common/components/Text";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useLanguage } from "@/common/hooks/useLanguage";
import { useServices } from "@/common/hooks/useServices";
import type { ScreenProps } from "@/common/navigation/routes";
import { TEXT_LIMITS } from "@/domain/text";

import { AuthLayout } from "../components/AuthLayout";
import { CodeField } from "../components/CodeField";
import { EmailField } from "../components/EmailField";
import { PasswordField } from "../components/PasswordField";
import { invitationSchema } from "../services/accountSchemas";

export function AcceptInvitationScreen({
  navigation,
}: ScreenProps<"AcceptInvitation">): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: "", code: "", displayName: "", password: "" },
  });
  const submission = useFormSubmit(
    form,
    (values) => session.acceptInvitation({ ...values, language }),
    {
      errorFields: { invalid_code: "code", invalid_password: "password" },
      describeError: (error) =>
        hasErrorCode(error, "already_member")
          ? t("invitation.accountExists")
          : getErrorMessage(error),
    },
  );

  return (
    <AuthLayout
      title={t("invitation.title")}
      message={t("invitation.message")}
      onBack={() => navigation.goBack()}
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("code")}
      />
      <CodeField
        control={form.control}
        name="code"
        label={t("invitation.code")}
        onSubmitEditing={() => form.setFocus("displayName")}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("form.name")}
        hint={t("form.nameHint")}
        icon="account-outline"
        autoCapitalize="words"
        autoComplete="name"
        maxLength={TEXT_LIMITS.name}
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("form.newPassword")}
        isNew
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("invitation.submit")} submission={submission} />
      <Text variant="caption" tone="muted" isCentered>
        {t("invitation.existingAccount")}
      </Text>
    </AuthLayout>
  );
}
