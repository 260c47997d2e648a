import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import type { ScreenProps } from "@/common/navigation/routes";

import { AuthLayout } from "../components/AuthLayout";
import { ResetForm } from "../components/ResetForm";
import { ResetRequestForm } from "../components/ResetRequestForm";

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<"ForgotPassword">): ReactNode {
  const { t } = useTranslation("auth");
  const [email, setEmail] = useState(route.params.email);
  const [hasCode, setHasCode] = useState(false);

  return (
    <AuthLayout
      title={t("reset.title")}
      message={hasCode ? t("reset.codeSent", { email }) : t("reset.message")}
      onBack={() => navigation.goBack()}
    >
      {hasCode ? (
        <>
          <ResetForm email={email} />
          <Button
            variant="text"
            label={t("reset.requestAgain")}
            onPress={() => setHasCode(false)}
          />
        </>
      ) : (
        <ResetRequestForm
          defaultEmail={email}
          onContinue={(confirmedEmail) => {
            setEmail(confirmedEmail);
            setHasCode(true);
          }}
        />
      )}
    </AuthLayout>
  );
}
