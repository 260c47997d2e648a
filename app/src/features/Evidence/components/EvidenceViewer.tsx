import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { PaneScrollView } from "@/common/components/PaneScrollView";
import { useAudit } from "@/common/hooks/auditQueries";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { FORM_MAX_WIDTH } from "@/common/theme/tokens";
import type { EvidenceItem } from "@/database/repositories/evidence";

import { useEvidenceList } from "../hooks/useEvidence";
import { EvidenceDetails } from "./EvidenceDetails";
import { MediaStage } from "./MediaStage";
import { ViewerHeader } from "./ViewerHeader";

interface EvidenceViewerProps {
  /** Shown first. Previous and Next move through the evidence beside it. */
  opened: EvidenceItem;
  readOnly: boolean;
}

export function EvidenceViewer({
  opened,
  readOnly,
}: EvidenceViewerProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { data: siblings = [opened] } = useEvidenceList(opened);
  const [selectedId, setSelectedId] = useState(opened.id);
  const isAuditEditable = useAudit(opened.auditId).data?.isEditable ?? false;

  const evidence = siblings.find(({ id }) => id === selectedId) ?? opened;
  // The evidence of a corrective action stays editable after Close.
  const isEditable = evidence.actionId !== null || isAuditEditable;
  const hasFile = evidence.file !== null;
  const hasSidePane = hasFile && width > height;
  const stageShare = evidence.kind === "audio" ? styles.lowStage : styles.stage;

  return (
    <SafeAreaView style={styles.screen}>
      <ViewerHeader
        evidence={evidence}
        siblings={siblings}
        onSelect={setSelectedId}
      />
      <KeyboardAvoidingView
        key={evidence.id}
        automaticOffset
        behavior="padding"
        style={[styles.fill, hasSidePane && styles.row]}
      >
        {hasFile && (
          <View style={hasSidePane ? styles.fill : stageShare}>
            <MediaStage evidence={evidence} />
          </View>
        )}
        <View style={hasSidePane ? styles.sidePane : styles.fill}>
          <PaneScrollView contentStyle={styles.details}>
            <EvidenceDetails
              evidence={evidence}
              readOnly={readOnly || !isEditable}
            />
          </PaneScrollView>
        </View>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  screen: { backgroundColor: colors.surface, flex: 1 },
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  stage: { flex: isPhone ? 1.1 : 1.8 },
  lowStage: { flex: 0.55, minHeight: 170 },
  sidePane: { width: 360 },
  details: {
    alignSelf: "center",
    maxWidth: FORM_MAX_WIDTH,
    padding: isPhone ? 16 : 20,
    width: "100%",
  },
}));
