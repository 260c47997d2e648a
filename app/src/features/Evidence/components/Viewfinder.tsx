import { type CameraType, CameraView, type FlashMode } from "expo-camera";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import type { CameraMode } from "@/common/navigation/evidenceRoutes";

import { useQualityPreset } from "../hooks/useQualityPreset";

interface ViewfinderProps {
  mode: CameraMode;
  facing: CameraType;
  flash: FlashMode;
  isTorchOn: boolean;
  /** Receives the camera once it can capture, and null when it is gone. */
  onCameraChange: (camera: CameraView | null) => void;
}

/**
 * Key it by `mode` and `facing`: iOS reports `onCameraReady` once for each
 * mount, not after it reconfigures the session.
 */
export function Viewfinder({
  mode,
  facing,
  flash,
  isTorchOn,
  onCameraChange,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation(["evidence", "common"]);
  const { videoResolution, videoBitRate } = useQualityPreset();
  const cameraRef = useRef<CameraView>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => () => onCameraChange(null), [onCameraChange]);

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t("camera.unavailable")}
        message={t("camera.unavailableHint")}
      >
        <Button
          icon="refresh"
          label={t("common:retry")}
          onPress={() => setHasFailed(false)}
        />
      </EmptyState>
    );
  }
  return (
    <CameraView
      ref={cameraRef}
      mode={mode === "photo" ? "picture" : "video"}
      facing={facing}
      flash={flash}
      enableTorch={isTorchOn}
      mute={mode === "photo"}
      videoQuality={videoResolution}
      videoBitrate={videoBitRate}
      onCameraReady={() => onCameraChange(cameraRef.current)}
      onMountError={() => {
        onCameraChange(null);
        setHasFailed(true);
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
