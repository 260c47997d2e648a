import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { DetailRow } from "@/common/components/DetailRow";
import { useSignatures } from "@/common/hooks/auditQueries";
import { useAuditorNames } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import type { AuditDetail } from "@/database/repositories/auditQueries";

import { PreviousAuditLink } from "./PreviousAuditLink";

export function AuditFacts({ audit }: { audit: AuditDetail }): ReactNode {
  const { t } = useTranslation("audits");
  const { formatDateRange } = useFormatter();
  const getAuditorNames = useAuditorNames();
  const signerNames =
    useSignatures(audit.id).data?.map(({ operatorName }) => operatorName) ?? [];
  return (
    <Card gap={14}>
      <DetailRow
        icon="map-marker-outline"
        label={t("detail.site")}
        value={audit.site}
      />
      <DetailRow
        icon="calendar-range-outline"
        label={t("detail.dates")}
        value={formatDateRange(audit.startDate, audit.endDate)}
      />
      <DetailRow
        icon="account-multiple-outline"
        label={t("detail.auditors")}
        value={getAuditorNames(audit)}
      />
      {audit.template && (
        <DetailRow
          icon="format-list-checks"
          label={t("detail.checklist")}
          value={t("detail.checklistVersion", audit.template)}
        />
      )}
      {audit.previousAuditId !== null && (
        <PreviousAuditLink auditId={audit.previousAuditId} />
      )}
      <DetailRow
        icon="draw"
        label={t("detail.signatures")}
        value={signerNames.join(", ") || t("detail.noSignatures")}
      />
      <DetailRow
        icon={
          audit.isReadyOffline
            ? "cloud-check-outline"
            : "cloud-download-outline"
        }
        label={t("detail.offlineUse")}
        value={t(
          audit.isReadyOffline
            ? "detail.readyOffline"
            : "detail.notReadyOffline",
        )}
      />
    </Card>
  );
}
