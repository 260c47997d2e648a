import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { AuditSummary } from "@/database/repositories/auditQueries";

/** Says why the audit is read-only, or that it is ready to close. */
export function AuditNotices({ audit }: { audit: AuditSummary }): ReactNode {
  const { t } = useTranslation("audits");
  const { formatDateTime } = useFormatter();
  const navigation = useAppNavigation();
  const getMemberName = useMemberName();

  if (audit.closedAt !== null) {
    const message = t("detail.closedNotice", {
      name: getMemberName(audit.closedBy),
      time: formatDateTime(audit.closedAt),
    });
    return <Banner icon="lock-outline" message={message} />;
  }
  if (!audit.isEditable) {
    return <Banner icon="lock-outline" message={t("detail.readOnlyNotice")} />;
  }
  if (audit.status !== "completed") return null;
  return (
    <Banner
      tone="positive"
      icon="check-circle"
      message={t("detail.completedNotice")}
      action={{
        label: t("detail.openReport"),
        onPress: () => navigation.navigate("Report", { auditId: audit.id }),
      }}
    />
  );
}
