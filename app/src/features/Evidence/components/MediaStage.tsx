import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Size } from "@/common/drawing/geometry";
import { useMeasuredSize } from "@/common/hooks/useMeasuredSize";
import type { Evidence } from "@/domain/records";

import { useDecryptedFile } from "../hooks/useDecryptedFile";
import { getPhotoSize } from "../services/annotation";
import { getKindKey } from "../services/evidenceKinds";
import { mediaColors } from "../styles/mediaColors";
import { AudioPlayer } from "./AudioPlayer";
import { DarkTheme } from "./DarkFrame";
import { FileStatus } from "./FileStatus";
import { VideoPlayer } from "./VideoPlayer";
import { ZoomablePhoto } from "./ZoomablePhoto";

/** Displays or plays the file of `evidence`. Key it by the evidence id. */
export function MediaStage({ evidence }: { evidence: Evidence }): ReactNode {
  const { t } = useTranslation("evidence");
  const file = useDecryptedFile(evidence);
  const [viewport, handleLayout] = useMeasuredSize();
  const label = evidence.caption || t(getKindKey(evidence));

  function renderFile(uri: string, size: Size): ReactNode {
    if (evidence.kind === "audio") {
      return <AudioPlayer uri={uri} durationSec={evidence.durationSec ?? 0} />;
    }
    if (evidence.kind === "video") {
      return <VideoPlayer uri={uri} label={label} viewport={size} />;
    }
    const photo = getPhotoSize(evidence);
    return (
      <ZoomablePhoto uri={uri} label={label} photo={photo} viewport={size} />
    );
  }

  return (
    <DarkTheme>
      <View testID="media-stage" onLayout={handleLayout} style={styles.stage}>
        <FileStatus evidence={evidence} file={file} />
        {file.status === "ready" && viewport && renderFile(file.uri, viewport)}
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: "center",
    backgroundColor: mediaColors.stage,
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
  },
});
