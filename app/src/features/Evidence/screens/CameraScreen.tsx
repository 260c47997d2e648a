import { useIsFocused } from "@react-navigation/native";
import type { CameraType, CameraView } from "expo-camera";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/common/components/Button";
import { Chip } from "@/common/components/Chip";
import { IconButton } from "@/common/components/IconButton";
import { LiveRegion } from "@/common/components/LiveRegion";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { runTask } from "@/common/feedback/messages";
import { formatDuration } from "@/common/format/formatDuration";
import type { CameraMode } from "@/common/navigation/evidenceRoutes";
import type { ScreenProps } from "@/common/navigation/routes";
import { MAX_VIDEO_DURATION_SEC } from "@/media/quality";

import { DarkFrame } from "../components/DarkFrame";
import { LastPhoto } from "../components/LastPhoto";
import { ShutterButton } from "../components/ShutterButton";
import { VideoTimer } from "../components/VideoTimer";
import { Viewfinder } from "../components/Viewfinder";
import { usePermission } from "../hooks/usePermission";
import { usePhotoCapture } from "../hooks/usePhotoCapture";
import { useVideoCapture } from "../hooks/useVideoCapture";

const MODES = ["photo", "video"] as const;
const FLASH_MODES = {
  auto: { icon: "flash-auto", next: "on" },
  on: { icon: "flash", next: "off" },
  off: { icon: "flash-off", next: "auto" },
} as const;

export function CameraScreen({
  route,
  navigation,
}: ScreenProps<"Camera">): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const { target } = route.params;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isFocused = useIsFocused();
  const ensurePermission = usePermission();
  const photos = usePhotoCapture(target);
  const video = useVideoCapture(target);
  const [mode, setMode] = useState(route.params.mode);
  const [facing, setFacing] = useState<CameraType>("back");
  const [flash, setFlash] = useState<keyof typeof FLASH_MODES>("auto");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [camera, setCamera] = useState<CameraView | null>(null);

  const isRecording = video.phase === "recording";
  const isBusy = photos.isExposing || video.phase !== "idle";
  const savedCount = photos.savedIds.length + video.savedCount;
  const lastPhotoId = photos.savedIds.at(-1);

  async function changeMode(nextMode: CameraMode): Promise<void> {
    if (nextMode === "photo" || (await ensurePermission("microphone"))) {
      setMode(nextMode);
    }
  }

  function pressShutter(): void {
    const capture = mode === "photo" ? photos.takePhoto : video.startVideo;
    if (isRecording) video.stopVideo();
    else if (camera) runTask(() => capture(camera));
  }

  function getStatusText(): string {
    if (photos.isSaving || video.phase === "saving") return t("camera.saving");
    if (savedCount > 0) return t("camera.savedCount", { count: savedCount });
    if (mode === "photo") return t("camera.title");
    return t("camera.videoLimit", {
      duration: formatDuration(MAX_VIDEO_DURATION_SEC),
    });
  }

  const videoAction = isRecording ? "stopVideo" : "startVideo";
  const direction = isLandscape ? styles.column : styles.row;
  return (
    <DarkFrame>
      <Row gap={12} style={styles.header}>
        {mode === "photo" ? (
          <IconButton
            isOutlined
            icon={FLASH_MODES[flash].icon}
            label={t(`camera.flash.${flash}`)}
            onPress={() => setFlash(FLASH_MODES[flash].next)}
          />
        ) : (
          <IconButton
            isOutlined
            icon={isTorchOn ? "flashlight" : "flashlight-off"}
            label={t(isTorchOn ? "camera.torch.on" : "camera.torch.off")}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
        <Column fill align="center">
          {isRecording ? (
            <VideoTimer />
          ) : (
            <LiveRegion message={getStatusText()}>
              <Text role="heading" variant="heading">
                {getStatusText()}
              </Text>
            </LiveRegion>
          )}
        </Column>
        <Button
          variant="primary"
          label={t("common:done")}
          isDisabled={photos.isExposing || video.phase === "starting"}
          onPress={() => navigation.goBack()}
        />
      </Row>
      <Column fill style={isLandscape && styles.row}>
        <View style={styles.viewfinder}>
          {isFocused && (
            <Viewfinder
              key={`${mode}:${facing}`}
              mode={mode}
              facing={facing}
              flash={flash}
              isTorchOn={isTorchOn && mode === "video"}
              onCameraChange={setCamera}
            />
          )}
          {lastPhotoId && !isBusy && (
            <LastPhoto auditId={target.auditId} evidenceId={lastPhotoId} />
          )}
        </View>
        <Column
          gap={12}
          align="center"
          justify="center"
          style={[styles.controls, isLandscape && styles.row]}
        >
          <Column
            role="radiogroup"
            aria-label={t("camera.mode")}
            gap={isLandscape ? 0 : 8}
            style={direction}
          >
            {MODES.map((option) => (
              <Chip
                key={option}
                label={t(`kind.${option}`)}
                isSelected={option === mode}
                isDisabled={isBusy}
                onPress={() => runTask(() => changeMode(option))}
              />
            ))}
          </Column>
          <Column gap={32} align="center" style={direction}>
            <IconButton
              isOutlined
              icon="image-multiple-outline"
              label={t("camera.library")}
              isDisabled={isBusy}
              onPress={() => runTask(photos.importPhotos)}
            />
            <ShutterButton
              action={mode === "photo" ? "takePhoto" : videoAction}
              isDisabled={!isRecording && (isBusy || !camera)}
              onPress={pressShutter}
            />
            <IconButton
              isOutlined
              icon="camera-flip-outline"
              label={t("camera.flip")}
              isDisabled={isBusy}
              onPress={() => setFacing(facing === "back" ? "front" : "back")}
            />
          </Column>
        </Column>
      </Column>
    </DarkFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingVertical: 12 },
  viewfinder: { flex: 1, overflow: "hidden" },
  controls: { padding: 16 },
  row: { flexDirection: "row" },
  column: { flexDirection: "column" },
});
