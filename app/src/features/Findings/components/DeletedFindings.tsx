import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ViewStyle } from "react-native";

import { Button } from "@/common/components/Button";
import { Dialog } from "@/common/components/Dialog";
import { Text } from "@/common/components/Text";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { listDeletedFindings } from "@/database/repositories/findings";

import { RevisionSummary } from "./RevisionSummary";

interface DeletedFindingsProps {
  auditId: string;
  questionId: string | null;
  buttonStyle: ViewStyle;
}

/** Keeps wording readable after a colleague deletes the finding that held it. */
export function DeletedFindings({
  auditId,
  questionId,
  buttonStyle,
}: DeletedFindingsProps): ReactNode {
  const { t } = useTranslation("findings");
  const [isOpen, setIsOpen] = useState(false);
  const { data = [] } = useStoreQuery({
    key: ["deletedFindings"],
    auditId,
    entities: ["findings"],
    read: (store) => listDeletedFindings(store, auditId),
  });
  const findings = data.filter((finding) => finding.questionId === questionId);
  if (findings.length === 0) return null;

  const title = t("deleted", { count: findings.length });
  const revisions = findings.flatMap((finding) => finding.revisions).reverse();
  return (
    <>
      <Button
        variant="text"
        icon="trash-can-outline"
        label={title}
        onPress={() => setIsOpen(true)}
        style={buttonStyle}
      />
      {isOpen && (
        <Dialog title={title} onDismiss={() => setIsOpen(false)}>
          <Text tone="muted">{t("deletedHint")}</Text>
          {revisions.map((revision) => (
            <RevisionSummary key={revision.id} revision={revision} />
          ))}
        </Dialog>
      )}
    </>
  );
}
