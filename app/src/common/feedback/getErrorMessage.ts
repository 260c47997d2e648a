import i18next from "i18next";

import { errors } from "@/common/translations/en/errors";

function isKnownCode(code: unknown): code is keyof typeof errors {
  return typeof code === "string" && code in errors;
}

/** Translates an error's `code`. An exception's own text is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof Object && "code" in error ? error.code : null;
  return i18next.t(isKnownCode(code) ? code : "unknown", { ns: "errors" });
}
