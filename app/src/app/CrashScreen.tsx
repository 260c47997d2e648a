import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";

interface CrashScreenProps {
  onRestart: () => void;
  /** Frees a shared device when one user's database cannot be opened. */
  onLogout?: () => void;
}

export function CrashScreen({
  onRestart,
  onLogout,
}: CrashScreenProps): ReactNode {
  const { t } = useTranslation(["common", "auth"]);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t("crash.title")}
        message={t("crash.message")}
      >
        <Button
          variant="primary"
          icon="restart"
          label={t("crash.restart")}
          onPress={onRestart}
        />
        {onLogout && (
          <Button
            variant="text"
            label={t("auth:logout.button")}
            onPress={onLogout}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
