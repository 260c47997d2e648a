import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";

export function CrashScreen({
  onRestart,
}: {
  onRestart: () => void;
}): ReactNode {
  const { t } = useTranslation();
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
      </EmptyState>
    </Screen>
  );
}
