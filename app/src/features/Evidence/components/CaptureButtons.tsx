import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { useMeasuredSize } from "@/common/hooks/useMeasuredSize";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";
import type { EvidenceKind } from "@/domain/records";
import type { EvidenceTarget } from "@/media/MediaService";

import { useDictation } from "../hooks/useDictation";
import { useMicrophone } from "../hooks/useMicrophone";
import { usePermission } from "../hooks/usePermission";
import { usePhotoCapture } from "../hooks/usePhotoCapture";
import { KIND_ICONS } from "../services/evidenceKinds";
import { AudioRecorderBar } from "./AudioRecorderBar";
import { CaptureButton } from "./CaptureButton";
import { DictationDialog } from "./DictationDialog";

const KINDS = ["photo", "video", "text", "audio"] as const;
/** Five full labels fit in this width at the default font size. */
const FULL_LABELS_MIN_WIDTH = 740;

interface CaptureButtonsProps {
  target: EvidenceTarget;
  onAddText: () => void;
  onDictated: (transcript: string) => void;
}

export function CaptureButtons({
  target,
  onAddText,
  onDictated,
}: CaptureButtonsProps): ReactNode {
  const { t } = useTranslation("evidence");
  const navigation = useAppNavigation();
  const ensurePermission = usePermission();
  const { importPhotos } = usePhotoCapture(target);
  const { recorder, startRecording, keepAudio } = useMicrophone(target);
  const { unavailableReason, session, startDictation } = useDictation(target);
  const { isLarge } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize();
  const isCompact = size
    ? size.width < FULL_LABELS_MIN_WIDTH * fontScale
    : !isLarge;

  async function addPhoto(): Promise<void> {
    const alternative = { label: t("camera.library"), run: importPhotos };
    if (await ensurePermission("camera", alternative)) {
      navigation.navigate("Camera", { target, mode: "photo" });
    }
  }

  async function addVideo(): Promise<void> {
    if (
      (await ensurePermission("camera")) &&
      (await ensurePermission("microphone"))
    ) {
      navigation.navigate("Camera", { target, mode: "video" });
    }
  }

  const handlers: Record<EvidenceKind, () => void> = {
    photo: () => runTask(addPhoto),
    video: () => runTask(addVideo),
    text: onAddText,
    audio: () => runTask(() => startRecording((created) => created.start())),
  };

  if (recorder) {
    return (
      <AudioRecorderBar recorder={recorder} onStop={() => runTask(keepAudio)} />
    );
  }
  return (
    <Column gap={6} onLayout={handleLayout}>
      <Row wrap gap={isCompact ? 6 : 8} align="stretch">
        {KINDS.map((kind) => (
          <CaptureButton
            key={kind}
            icon={KIND_ICONS[kind]}
            label={t(`add.${kind}`)}
            shortLabel={t(`kind.${kind}`)}
            isCompact={isCompact}
            onPress={handlers[kind]}
          />
        ))}
        <CaptureButton
          icon={unavailableReason ? "microphone-off" : "microphone-outline"}
          label={t("dictation.dictate")}
          shortLabel={t("dictation.dictate")}
          isCompact={isCompact}
          unavailableReason={unavailableReason}
          onPress={startDictation}
        />
      </Row>
      {unavailableReason && (
        <Text variant="caption" tone="muted" style={styles.reason}>
          {unavailableReason}
        </Text>
      )}
      {session && (
        <DictationDialog session={session} onTranscript={onDictated} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ reason: { alignSelf: "flex-end" } });
