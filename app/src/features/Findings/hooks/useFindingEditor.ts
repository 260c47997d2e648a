import { useState } from "react";
import { useTranslation } from "react-i18next";

import { runTask } from "@/common/feedback/messages";
import { useAutosavedText } from "@/common/hooks/useAutosavedText";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { saveFinding } from "@/database/repositories/findings";
import type { Finding, Severity } from "@/domain/records";

export type FindingValues = Pick<
  Finding,
  "id" | "auditId" | "questionId" | "description" | "severity"
>;

interface FindingEditor {
  description: string;
  severity: Severity;
  changeDescription: (description: string) => void;
  changeSeverity: (severity: Severity) => void;
  flush: () => Promise<void>;
}

/**
 * Edits `finding`, which is stored once it has a description. All edits made
 * while the editor is mounted form one revision.
 */
export function useFindingEditor(finding: FindingValues): FindingEditor {
  const { t } = useTranslation("findings");
  const { store } = useWorkspace();
  const [revisionId] = useState(() => store.createId());
  const [severity, setSeverity] = useState(finding.severity);
  const [storedSeverity, setStoredSeverity] = useState(finding.severity);
  if (finding.severity !== storedSeverity) {
    setStoredSeverity(finding.severity);
    setSeverity(finding.severity);
  }

  async function save(
    edit: Pick<Finding, "description" | "severity">,
  ): Promise<void> {
    if (edit.description.trim() === "") return;
    const { id, auditId, questionId } = finding;
    await saveFinding(store, { id, auditId, questionId, revisionId, ...edit });
  }

  const { text, changeText, flush } = useAutosavedText({
    label: t("description"),
    storedText: finding.description,
    saveText: (description) => save({ description, severity }),
  });

  return {
    description: text,
    severity,
    changeDescription: changeText,
    flush,
    changeSeverity(changedSeverity) {
      setSeverity(changedSeverity);
      runTask(async () => {
        await flush();
        await save({
          description: text.trim() || finding.description,
          severity: changedSeverity,
        });
      });
    },
  };
}
