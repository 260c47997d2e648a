import type { ReactNode } from "react";

import { Banner } from "@/common/components/Banner";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { getCloseRequest } from "@/database/repositories/closeRequests";

import { useTextContext } from "../hooks/useTextContext";
import type { Report } from "../services/reportModel";
import { describeClosing } from "../services/reportText";

/** Says who closed the audit, or why the server rejected this device's Close. */
export function ClosingNotice({ report }: { report: Report }): ReactNode {
  const context = useTextContext();
  const { t } = context;
  const auditId = report.audit.id;
  const request = useStoreQuery({
    key: ["closeRequest", auditId],
    entities: ["queue"],
    read: (store) => getCloseRequest(store, auditId),
  }).data;

  if (report.audit.closedAt !== null) {
    const closing = describeClosing(report, context);
    const isPending = request?.rejectionReason === null;
    return (
      <Banner
        icon={isPending ? "cloud-upload-outline" : "lock-outline"}
        message={isPending ? `${closing} ${t("close.pending")}` : closing}
      />
    );
  }
  if (!request?.rejectionReason) return null;
  const reason = getErrorMessage({ code: request.rejectionReason });
  return <Banner tone="negative" message={t("close.rejected", { reason })} />;
}
