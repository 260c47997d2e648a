import i18next from "i18next";
import type { TextInputProps } from "react-native";
import { z } from "zod";

import { isValidEmail } from "@/domain/email";
import { TEXT_LIMITS } from "@/domain/text";

export const emailSchema = z
  .string()
  .trim()
  .refine(isValidEmail, {
    error: () => i18next.t("auth:form.emailInvalid"),
  });

export const emailInputProps = {
  autoCapitalize: "none",
  autoCorrect: false,
  inputMode: "email",
  maxLength: TEXT_LIMITS.email,
} satisfies TextInputProps;
