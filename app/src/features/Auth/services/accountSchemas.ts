import { utf8ToBytes } from "@noble/hashes/utils.js";
import i18next from "i18next";
import { z } from "zod";

import { emailSchema } from "@/common/forms/emailField";

const MIN_PASSWORD_LENGTH = 10;
/** The limit of bcrypt, which the server hashes passwords with. */
const MAX_PASSWORD_BYTES = 72;

const requiredError = { error: () => i18next.t("required") };
const requiredText = z.string().trim().min(1, requiredError);
const currentPassword = z.string().min(1, requiredError);
const newPassword = z
  .string()
  .refine((text) => Array.from(text).length >= MIN_PASSWORD_LENGTH, {
    error: () => i18next.t("auth:form.passwordTooShort"),
  })
  .refine((text) => utf8ToBytes(text).length <= MAX_PASSWORD_BYTES, {
    error: () => i18next.t("auth:form.passwordTooLong"),
  });

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPassword,
});

export const invitationSchema = z.object({
  email: emailSchema,
  code: requiredText,
  displayName: requiredText,
  password: newPassword,
});

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetSchema = z.object({
  code: requiredText,
  password: newPassword,
});

export const passwordChangeSchema = z.object({
  currentPassword,
  password: newPassword,
});

export const companyCodeSchema = z.object({ code: requiredText });
