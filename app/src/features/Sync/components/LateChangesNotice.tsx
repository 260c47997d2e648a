import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

import { useLateChanges } from "../hooks/syncQueries";

export function LateChangesNotice({ auditId }: { auditId: string }): ReactNode {
  const { t } = useTranslation("sync");
  const navigation = useAppNavigation();
  const changes = useLateChanges(auditId).data ?? [];
  const count = changes.filter(({ appliedAt }) => appliedAt === null).length;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="inbox-arrow-down-outline"
      message={t("late.notice", { count })}
      action={{
        label: t("late.review"),
        onPress: () => navigation.navigate("LateChanges", { auditId }),
      }}
    />
  );
}
