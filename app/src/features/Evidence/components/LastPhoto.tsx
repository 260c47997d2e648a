import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { Row } from "@/common/components/Stack";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { radii } from "@/common/theme/tokens";

import { useEvidence } from "../hooks/useEvidence";
import { mediaColors } from "../styles/mediaColors";
import { EvidenceThumbnail } from "./EvidenceThumbnail";

interface LastPhotoProps {
  auditId: string;
  evidenceId: string;
}

/** Shows the newest capture over the viewfinder, one touch from the editor. */
export function LastPhoto(ids: LastPhotoProps): ReactNode {
  const { t } = useTranslation("evidence");
  const navigation = useAppNavigation();
  const { data: evidence } = useEvidence(ids.auditId, ids.evidenceId);
  if (!evidence) return null;
  return (
    <Row style={styles.card}>
      <EvidenceThumbnail
        evidence={evidence}
        size={48}
        onPress={() => navigation.navigate("EvidenceViewer", ids)}
      />
      <Button
        variant="tonal"
        icon="draw"
        label={t("editor.title")}
        onPress={() => navigation.navigate("PhotoEditor", ids)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: mediaColors.scrim,
    borderRadius: radii.card + 4,
    bottom: 12,
    padding: 8,
    position: "absolute",
    start: 12,
  },
});
