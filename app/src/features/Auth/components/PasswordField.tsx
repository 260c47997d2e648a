import { type ReactNode, useState } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "@/common/components/FormTextField";
import { IconButton } from "@/common/components/IconButton";

/** The API's limit for a password that is checked. */
const MAX_PASSWORD_LENGTH = 200;

interface PasswordFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** The user chooses this password, so the field states the rule. */
  isNew?: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactNode {
  const { t } = useTranslation("auth");
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      hint={isNew ? t("form.passwordHint") : undefined}
      icon="lock-outline"
      maxLength={MAX_PASSWORD_LENGTH}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "form.hidePassword" : "form.showPassword")}
          tone="neutral"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
