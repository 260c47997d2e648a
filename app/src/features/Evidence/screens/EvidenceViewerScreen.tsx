import type { ReactNode } from "react";

import type { ScreenProps } from "@/common/navigation/routes";

import { EvidenceLoader } from "../components/EvidenceLoader";
import { EvidenceViewer } from "../components/EvidenceViewer";

export function EvidenceViewerScreen({
  route,
}: ScreenProps<"EvidenceViewer">): ReactNode {
  const { auditId, evidenceId, readOnly = false } = route.params;
  return (
    <EvidenceLoader auditId={auditId} evidenceId={evidenceId}>
      {(evidence) => (
        <EvidenceViewer
          key={evidence.id}
          opened={evidence}
          readOnly={readOnly}
        />
      )}
    </EvidenceLoader>
  );
}
