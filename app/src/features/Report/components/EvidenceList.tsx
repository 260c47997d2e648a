import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { EvidenceThumbnail } from "@/features/Evidence";

import { useTextContext } from "../hooks/useTextContext";
import type { ReportEvidence } from "../services/reportModel";
import { getEvidenceLabel, getEvidenceText } from "../services/reportText";
import { TextBlock } from "./TextBlock";

const THUMBNAIL_HEIGHT = 96;
const THUMBNAIL_WIDTH = 130;

interface EvidenceListProps {
  evidence: ReportEvidence[];
}

/** Text evidence and transcripts in full, then a thumbnail for each file. */
export function EvidenceList({ evidence }: EvidenceListProps): ReactNode {
  const context = useTextContext();
  const navigation = useAppNavigation();
  const files = evidence.filter(({ kind }) => kind !== "text");
  return (
    <>
      {evidence
        .filter(({ text }) => text)
        .map((item) => (
          <TextBlock
            key={item.id}
            label={getEvidenceLabel(item, context)}
            value={getEvidenceText(item)}
          />
        ))}
      {files.length > 0 && (
        <Row wrap gap={12} align="flex-start">
          {files.map((item) => (
            <Column key={item.id} gap={2} style={styles.file}>
              <EvidenceThumbnail
                evidence={item}
                size={THUMBNAIL_HEIGHT}
                onPress={() =>
                  navigation.navigate("EvidenceViewer", {
                    auditId: item.auditId,
                    evidenceId: item.id,
                    readOnly: true,
                  })
                }
              />
              <Text variant="captionStrong" tone="muted">
                {getEvidenceLabel(item, context)}
              </Text>
              {item.caption !== "" && (
                <Text variant="caption" numberOfLines={3}>
                  {item.caption}
                </Text>
              )}
              {item.kind === "photo" && !item.media && (
                <Text variant="caption" tone="warning">
                  {context.t("evidence.missing")}
                </Text>
              )}
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ file: { width: THUMBNAIL_WIDTH } });
