import i18next from "i18next";

import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { OfflineSignInError } from "@/session/offlineSignIn";

export function describeSignInError(error: unknown): string {
  if (!(error instanceof OfflineSignInError)) return getErrorMessage(error);
  const seconds = Math.ceil(error.remainingDelayMs / 1000);
  switch (error.code) {
    case "unknown_account":
      return i18next.t("auth:signIn.connectionNeeded");
    case "wrong_password":
      return i18next.t("errors:invalid_credentials");
    case "delayed":
      return seconds < 60
        ? i18next.t("auth:signIn.waitSeconds", { count: seconds })
        : i18next.t("auth:signIn.waitMinutes", {
            count: Math.ceil(seconds / 60),
          });
  }
}
