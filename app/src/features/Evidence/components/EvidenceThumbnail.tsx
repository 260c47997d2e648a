import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/common/components/Icon";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { formatDuration } from "@/common/format/formatDuration";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";
import type { EvidenceItem } from "@/database/repositories/evidence";

import { useTransferPercent } from "../hooks/useTransferPercent";
import { getKindKey } from "../services/evidenceKinds";
import { getUploadStatus, UPLOAD_APPEARANCES } from "../services/uploadStatus";
import { mediaColors } from "../styles/mediaColors";

const ASPECT_RATIO = 1.35;
const ICONS = {
  photo: "image-outline",
  video: "play-circle",
  audio: "waveform",
  text: "text",
} as const;

interface EvidenceProps {
  evidence: EvidenceItem;
}

function PhotoPreview({ evidence }: EvidenceProps): ReactNode {
  const { media } = useWorkspace();
  const { data: uri, refetch } = useStoreQuery({
    key: ["thumbnail", evidence.id],
    entities: [],
    read: () => media.getThumbnailUri(evidence),
  });
  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      // A disk cache would hold an unencrypted copy.
      cachePolicy="memory"
      recyclingKey={evidence.id}
      // The system may have cleared the cache directory.
      onError={() => void refetch()}
      style={StyleSheet.absoluteFill}
    />
  );
}

function UploadBadge({ evidence }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const { icon, tone } = UPLOAD_APPEARANCES[getUploadStatus(evidence)];
  const { text, container } = useTheme().colors.tones[tone];
  const percent = useTransferPercent(evidence.id);
  return (
    <Row gap={2} style={[styles.badge, { backgroundColor: container }]}>
      <Icon name={icon} size={14} color={text} />
      {percent !== null && (
        <Text variant="captionStrong" tone={tone} style={styles.smallText}>
          {t("percent", { value: percent })}
        </Text>
      )}
    </Row>
  );
}

interface EvidenceThumbnailProps extends EvidenceProps {
  /** The height in points. The tile is about a third wider. */
  size?: number;
  showsUploadStatus?: boolean;
  onPress?: () => void;
}

export function EvidenceThumbnail({
  evidence,
  size = 68,
  showsUploadStatus = true,
  onPress,
}: EvidenceThumbnailProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { colors, isDark } = useTheme();
  const { kind, caption, durationSec, media } = evidence;
  const status = getUploadStatus(evidence);
  const hasUploadBadge =
    showsUploadStatus && kind !== "text" && status !== "uploaded";
  const duration = durationSec === null ? null : formatDuration(durationSec);
  const { text: color, container: backgroundColor } = {
    photo: colors.tones.neutral,
    video: {
      text: mediaColors.content,
      container: isDark ? colors.border : mediaColors.videoTile,
    },
    audio: colors.tones.primary,
    text: colors.tones.information,
  }[kind];
  const label = [
    t(getKindKey(evidence)),
    caption,
    duration,
    hasUploadBadge && t(`upload.${status}`),
  ]
    .filter(Boolean)
    .join(", ");

  const style = [
    styles.tile,
    { backgroundColor, height: size, width: Math.round(size * ASPECT_RATIO) },
  ];
  const content = (
    <>
      <Icon name={ICONS[kind]} size={Math.round(size * 0.4)} color={color} />
      {kind === "photo" && media && <PhotoPreview evidence={evidence} />}
      {duration && (
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={1.3}
          style={[styles.smallText, styles.duration, { color }]}
        >
          {duration}
        </Text>
      )}
      {hasUploadBadge && <UploadBadge evidence={evidence} />}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: radii.field,
    justifyContent: "center",
    overflow: "hidden",
  },
  badge: {
    borderRadius: radii.full,
    end: 4,
    padding: 3,
    position: "absolute",
    top: 4,
  },
  duration: { bottom: 4, end: 7, position: "absolute" },
  smallText: { fontSize: 11, lineHeight: 14 },
});
