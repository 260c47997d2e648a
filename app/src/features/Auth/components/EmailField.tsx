import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/common/components/FormTextField";
import { emailInputProps } from "@/common/forms/emailField";

interface EmailFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  onSubmitEditing: () => void;
}

/** The user's own address, which a password manager may fill in. */
export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      {...props}
      {...emailInputProps}
      autoComplete="username"
      icon="email-outline"
      label={t("form.email")}
      submitBehavior="submit"
    />
  );
}
