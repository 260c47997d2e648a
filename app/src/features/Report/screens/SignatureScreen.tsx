import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import { EmptyState } from "@/common/components/EmptyState";
import { Screen } from "@/common/components/Screen";
import type { ScreenProps } from "@/common/navigation/routes";

import { SignatureForm } from "../components/SignatureForm";
import { useReport } from "../hooks/useReport";

export function SignatureScreen({
  route,
}: ScreenProps<"Signature">): ReactNode {
  const { t } = useTranslation("report");
  const reportQuery = useReport(route.params.auditId);
  const report = reportQuery.data;
  if (!report) return <AuditFallback query={reportQuery} />;
  if (report.audit.isEditable) return <SignatureForm report={report} />;
  return (
    <Screen title={t("signing.title")} eyebrow={report.audit.title}>
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t("signing.unavailableTitle")}
        message={t("signing.unavailableMessage")}
      />
    </Screen>
  );
}
