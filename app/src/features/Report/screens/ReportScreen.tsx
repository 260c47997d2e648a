import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AuditFallback } from "@/common/components/AuditFallback";
import { Badge } from "@/common/components/Badge";
import { Screen } from "@/common/components/Screen";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";

import { ExportButtons } from "../components/ExportButtons";
import { ExportProgressDialog } from "../components/ExportProgressDialog";
import { ReportList } from "../components/ReportList";
import { useReport } from "../hooks/useReport";
import { useReportExport } from "../hooks/useReportExport";

export function ReportScreen({ route }: ScreenProps<"Report">): ReactNode {
  const { auditId } = route.params;
  const { t } = useTranslation("report");
  const { isPhone } = useTheme();
  const reportExport = useReportExport(auditId);
  const reportQuery = useReport(auditId);
  const report = reportQuery.data;
  if (!report) return <AuditFallback query={reportQuery} />;

  const exportButtons = (
    <ExportButtons reportExport={reportExport} isDraft={report.isDraft} />
  );
  return (
    <Screen
      title={t("title")}
      eyebrow={report.audit.title}
      isScrollable={false}
      badge={
        report.isDraft ? (
          <Badge label={t("draft")} tone="warning" icon="pencil-outline" />
        ) : (
          <Badge label={t("final")} tone="positive" icon="lock-outline" />
        )
      }
      toolbar={!isPhone && exportButtons}
      footer={isPhone && exportButtons}
    >
      <ReportList report={report} />
      {reportExport.photoProgress && (
        <ExportProgressDialog
          progress={reportExport.photoProgress}
          onCancel={reportExport.cancelExport}
        />
      )}
    </Screen>
  );
}
