import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

import { useEvidenceList } from "../hooks/useEvidence";
import { EvidenceThumbnail } from "./EvidenceThumbnail";

/** The audio that belongs to no question, finding or action. */
export function GeneralRecordings({ auditId }: { auditId: string }): ReactNode {
  const { t } = useTranslation("evidence");
  const navigation = useAppNavigation();
  const { data: items = [] } = useEvidenceList({
    auditId,
    questionId: null,
    findingId: null,
    actionId: null,
  });
  const recordings = items.filter(
    ({ kind, findingId }) => kind === "audio" && findingId === null,
  );
  if (recordings.length === 0) return null;
  return (
    <Column gap={8}>
      <Row wrap gap={10} role="group" aria-label={t("listLabel")}>
        {recordings.map((evidence) => (
          <EvidenceThumbnail
            key={evidence.id}
            evidence={evidence}
            onPress={() =>
              navigation.navigate("EvidenceViewer", {
                auditId,
                evidenceId: evidence.id,
              })
            }
          />
        ))}
      </Row>
      <Text variant="caption" tone="muted">
        {t("dictation.generalHint")}
      </Text>
    </Column>
  );
}
