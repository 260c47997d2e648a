import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import type { EvidenceItem } from "@/database/repositories/evidence";

import { useEvidence } from "../hooks/useEvidence";

interface EvidenceLoaderProps {
  auditId: string;
  evidenceId: string;
  children: (evidence: EvidenceItem) => ReactNode;
}

/** Renders `children`, or a page for the loading, error or removed state. */
export function EvidenceLoader({
  auditId,
  evidenceId,
  children,
}: EvidenceLoaderProps): ReactNode {
  const { t } = useTranslation("evidence");
  const query = useEvidence(auditId, evidenceId);
  if (query.data) return children(query.data);
  return (
    <Screen title={t("listLabel")}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="image-off-outline" title={t("viewer.missing")} />
        )}
      </QueryView>
    </Screen>
  );
}
