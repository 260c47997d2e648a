import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { SubmitButton } from "@/common/forms/SubmitButton";
import { useFormSubmit } from "@/common/forms/useFormSubmit";
import { useServices } from "@/common/hooks/useServices";

import { resetRequestSchema } from "../services/accountSchemas";
import { EmailField } from "./EmailField";

interface ResetRequestFormProps {
  defaultEmail: string;
  /** Called once a code was requested, or the user says that they have one. */
  onContinue: (email: string) => void;
}

export function ResetRequestForm({
  defaultEmail,
  onContinue,
}: ResetRequestFormProps): ReactNode {
  const { t } = useTranslation("auth");
  const { session } = useServices();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const submission = useFormSubmit(form, async ({ email }) => {
    await session.requestPasswordReset(email);
    onContinue(email);
  });
  const skipRequest = form.handleSubmit(({ email }) => onContinue(email));

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("reset.sendCode")} submission={submission} />
      <Button
        variant="text"
        label={t("reset.haveCode")}
        onPress={() => void skipRequest()}
      />
    </>
  );
}
