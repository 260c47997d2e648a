import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useServices } from "@/common/hooks/useServices";

import { resetSchema } from "../services/accountSchemas";
import { describeSignInError } from "../services/describeSignInError";
import { CodeField } from "./CodeField";
import { PasswordField } from "./PasswordField";

export function ResetForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: "", password: "" },
  });
  const submission = useFormSubmit(
    form,
    (values) => session.resetPassword({ ...values, email }),
    {
      errorFields: { invalid_code: "code", invalid_password: "password" },
      describeError: describeSignInError,
    },
  );

  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        label={t("reset.code")}
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("form.newPassword")}
        isNew
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("reset.submit")} submission={submission} />
    </>
  );
}
