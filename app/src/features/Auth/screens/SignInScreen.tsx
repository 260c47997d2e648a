import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { Icon } from "@/common/components/Icon";
import { ListRow } from "@/common/components/ListRow";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import {
  useIsOnline,
  useServices,
  useSessionState,
} from "@/common/hooks/useServices";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";
import type { SignOutNotice } from "@/session/SessionManager";

import { AuthLayout } from "../components/AuthLayout";
import { EmailField } from "../components/EmailField";
import { PasswordField } from "../components/PasswordField";
import { signInSchema } from "../services/accountSchemas";
import { describeSignInError } from "../services/describeSignInError";

function ActiveCompany({ name }: { name: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={6}>
      <Icon name="domain" size={18} color={colors.mutedText} />
      <Text variant="label" tone="muted">
        {name}
      </Text>
    </Row>
  );
}

function NoticeBanner({ notice }: { notice: SignOutNotice }): ReactNode {
  const { t } = useTranslation("auth");
  return notice.kind === "companyAdded" ? (
    <Banner
      tone="positive"
      icon="check-circle"
      message={t("signIn.companyAdded", { company: notice.companyName })}
    />
  ) : (
    <Banner message={t("signIn.sessionExpired")} />
  );
}

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const isOnline = useIsOnline();
  const state = useSessionState();
  const { lastAccount = null, notice = null } =
    state.status === "signedOut" ? state : {};

  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: lastAccount?.email ?? "", password: "" },
  });
  const submission = useFormSubmit(
    form,
    (credentials) => session.signIn(credentials),
    { describeError: describeSignInError },
  );
  const email = useWatch({ control: form.control, name: "email" }).trim();
  const companyName =
    email.toLowerCase() === lastAccount?.email ? lastAccount.companyName : null;

  return (
    <AuthLayout
      title={t("signIn.title")}
      message={t("signIn.message")}
      eyebrow={companyName !== null && <ActiveCompany name={companyName} />}
    >
      {notice && <NoticeBanner notice={notice} />}
      {!isOnline && !submission.errorMessage && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t(
            lastAccount ? "signIn.offline" : "signIn.connectionNeeded",
          )}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("form.password")}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("signIn.submit")} submission={submission} />
      <Button
        variant="text"
        label={t("signIn.forgotPassword")}
        onPress={() => navigation.navigate("ForgotPassword", { email })}
      />
      <Card isFlush>
        <ListRow
          icon="email-open-outline"
          title={t("invitation.title")}
          description={t("signIn.invitationHint")}
          onPress={() => navigation.navigate("AcceptInvitation")}
        />
      </Card>
    </AuthLayout>
  );
}
