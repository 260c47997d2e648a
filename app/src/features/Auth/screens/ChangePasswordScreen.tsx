import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "@/api/ApiError";
import { Banner } from "@/common/components/Banner";
import { Card } from "@/common/components/Card";
import { Screen } from "@/common/components/Screen";
import { Text } from "@/common/components/Text";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { showMessage } from "@/common/feedback/messages";
import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useIsOnline, useServices } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { FORM_MAX_WIDTH } from "@/common/theme/tokens";

import { PasswordField } from "../components/PasswordField";
import { passwordChangeSchema } from "../services/accountSchemas";

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<"ChangePassword">): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const { user } = useWorkspace();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", password: "" },
  });
  const submission = useFormSubmit(
    form,
    async (values) => {
      await session.changePassword(values);
      showMessage(t("passwordChange.done"));
      navigation.goBack();
    },
    {
      errorFields: {
        invalid_credentials: "currentPassword",
        invalid_password: "password",
      },
      describeError: (error) =>
        hasErrorCode(error, "invalid_credentials")
          ? t("passwordChange.wrongPassword")
          : getErrorMessage(error),
    },
  );

  return (
    <Screen
      title={t("passwordChange.title")}
      eyebrow={user.email}
      maxWidth={FORM_MAX_WIDTH}
    >
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t("passwordChange.offline")}
        />
      )}
      <Card gap={16}>
        <Text tone="muted">{t("passwordChange.message")}</Text>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t("form.currentPassword")}
          onSubmitEditing={() => form.setFocus("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t("form.newPassword")}
          isNew
          onSubmitEditing={submission.submit}
        />
        <SubmitButton
          label={t("passwordChange.title")}
          isDisabled={!isOnline}
          submission={submission}
        />
      </Card>
    </Screen>
  );
}
