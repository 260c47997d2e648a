import { CommonActions } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewInstance } from "react-native";

import { Button } from "@/common/components/Button";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { fitSize, type Point } from "@/common/drawing/geometry";
import { showMessage } from "@/common/feedback/messages";
import { useDiscardGuard } from "@/common/hooks/useDiscardGuard";
import { useMeasuredSize } from "@/common/hooks/useMeasuredSize";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import type { Evidence } from "@/domain/records";

import { useDecryptedFile } from "../hooks/useDecryptedFile";
import { useQualityPreset } from "../hooks/useQualityPreset";
import { getPhotoSize, type Mark, type Tool } from "../services/annotation";
import {
  type MarkColorName,
  markColors,
  mediaColors,
} from "../styles/mediaColors";
import { DarkFrame } from "./DarkFrame";
import { DrawingCanvas } from "./DrawingCanvas";
import { EditorToolbar } from "./EditorToolbar";
import { ExportCanvas } from "./ExportCanvas";
import { FileStatus } from "./FileStatus";
import { LabelDialog } from "./LabelDialog";

export function PhotoEditor({ original }: { original: Evidence }): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const navigation = useAppNavigation();
  const { media } = useWorkspace();
  const { quality } = useQualityPreset().photo;
  const file = useDecryptedFile(original);
  const photo = getPhotoSize(original);
  const exportRef = useRef<ViewInstance>(null);
  const [bounds, handleLayout] = useMeasuredSize();
  const [marks, setMarks] = useState<Mark[]>([]);
  const [tool, setTool] = useState<Tool>("rectangle");
  const [colorName, setColorName] = useState<MarkColorName>("red");
  const [labelPosition, setLabelPosition] = useState<Point | null>(null);
  const [isExportReady, setIsExportReady] = useState(false);
  const { phase, isSubmitted, submit } = useSingleSubmission();
  const color = markColors[colorName];

  useDiscardGuard({
    hasEdits: marks.length > 0,
    phase,
    prompt: {
      title: t("editor.discardTitle"),
      message: t("editor.discardMessage"),
      confirmLabel: t("editor.discard"),
      cancelLabel: t("editor.keepEditing"),
    },
  });

  function addMark(mark: Mark): void {
    if (!isSubmitted) setMarks((previous) => [...previous, mark]);
  }

  /** The report prints the copy, so the next caption must go to it. */
  function selectInViewer(evidenceId: string): void {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name !== "EvidenceViewer") return;
    navigation.dispatch({
      ...CommonActions.setParams({ evidenceId }),
      source: previousRoute.key,
    });
  }

  async function saveCopy(canvas: ViewInstance): Promise<void> {
    const image = await media.platform.images.captureView(canvas, {
      maxSize: Math.max(photo.width, photo.height),
      quality,
    });
    selectInViewer(await media.saveAnnotatedPhoto(original, image));
    showMessage(t("editor.saved"));
  }

  function submitCopy(): void {
    const canvas = exportRef.current;
    if (canvas) submit(() => saveCopy(canvas));
  }

  return (
    <View style={styles.screen}>
      {file.status === "ready" && (
        <ExportCanvas
          ref={exportRef}
          uri={file.uri}
          photo={photo}
          marks={marks}
          onDisplay={() => setIsExportReady(true)}
        />
      )}
      <DarkFrame>
        <Row gap={8} style={styles.header}>
          <IconButton
            isOutlined
            icon="close"
            label={t("common:cancel")}
            onPress={() => navigation.goBack()}
          />
          <Column fill style={styles.title}>
            <Text role="heading" variant="heading">
              {t("editor.title")}
            </Text>
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {t(`editor.hint.${tool}`)}
            </Text>
          </Column>
          <IconButton
            icon="undo"
            label={t("common:undo")}
            isDisabled={marks.length === 0 || isSubmitted}
            onPress={() => setMarks(marks.slice(0, -1))}
          />
          <Button
            variant="primary"
            label={t("common:save")}
            isDisabled={marks.length === 0 || !isExportReady}
            isLoading={isSubmitted}
            onPress={submitCopy}
          />
        </Row>
        <Column
          fill
          testID="editor-stage"
          align="center"
          justify="center"
          onLayout={handleLayout}
          style={styles.stage}
        >
          <FileStatus evidence={original} file={file} />
          {file.status === "ready" && bounds && (
            <DrawingCanvas
              uri={file.uri}
              photo={photo}
              size={fitSize(photo, bounds)}
              marks={marks}
              tool={tool}
              color={color}
              onAddMark={addMark}
              onPlaceLabel={setLabelPosition}
            />
          )}
        </Column>
        <EditorToolbar
          tool={tool}
          colorName={colorName}
          onToolChange={setTool}
          onColorChange={setColorName}
        />
      </DarkFrame>
      {labelPosition && (
        <LabelDialog
          onDismiss={() => setLabelPosition(null)}
          onSubmit={(text) => {
            addMark({ tool: "label", color, position: labelPosition, text });
            setLabelPosition(null);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: mediaColors.stage, flex: 1, overflow: "hidden" },
  header: { paddingHorizontal: 16, paddingVertical: 12 },
  title: { paddingStart: 4 },
  stage: { marginHorizontal: 16, minHeight: 0 },
});
