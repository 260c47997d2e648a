import Slider from "@react-native-community/slider";
import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from "expo-audio";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/common/components/Icon";
import { IconButton } from "@/common/components/IconButton";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { runTask } from "@/common/feedback/messages";
import { formatDuration } from "@/common/format/formatDuration";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

const SKIP_DURATION_SEC = 10;

interface AudioPlayerProps {
  uri: string;
  durationSec: number;
}

export function AudioPlayer({ uri, durationSec }: AudioPlayerProps): ReactNode {
  const { t } = useTranslation("evidence");
  const { colors } = useTheme();
  const styles = useStyles();
  const player = useAudioPlayer(uri, { updateInterval: 200 });
  const { playing, currentTime } = useAudioPlayerStatus(player);
  const [draggedTime, setDraggedTime] = useState<number | null>(null);

  async function togglePlayback(): Promise<void> {
    if (playing) {
      player.pause();
      return;
    }
    await setAudioModeAsync({ playsInSilentMode: true });
    // `durationSec` is rounded, so the end is within half a second of it.
    if (currentTime >= durationSec - 0.5) await player.seekTo(0);
    player.play();
  }

  async function seekTo(time: number): Promise<void> {
    await player.seekTo(time).finally(() => setDraggedTime(null));
  }

  function seekBy(offsetSec: number): void {
    const time = Math.min(Math.max(currentTime + offsetSec, 0), durationSec);
    runTask(() => player.seekTo(time));
  }

  return (
    <Column gap={16} style={styles.player}>
      <Row gap={24} justify="center">
        <IconButton
          isOutlined
          icon="rewind-10"
          label={t("viewer.rewind")}
          onPress={() => seekBy(-SKIP_DURATION_SEC)}
        />
        <Touchable
          aria-label={t(playing ? "viewer.pause" : "viewer.play")}
          onPress={() => runTask(togglePlayback)}
          style={styles.playButton}
        >
          <Icon
            name={playing ? "pause" : "play"}
            size={44}
            color={colors.onPrimary}
          />
        </Touchable>
        <IconButton
          isOutlined
          icon="fast-forward-10"
          label={t("viewer.forward")}
          onPress={() => seekBy(SKIP_DURATION_SEC)}
        />
      </Row>
      <Row gap={12}>
        <Text variant="captionStrong" style={styles.time}>
          {formatDuration(Math.min(currentTime, durationSec))}
        </Text>
        <Slider
          accessibilityLabel={t("viewer.position")}
          aria-valuemin={0}
          aria-valuemax={Math.round(durationSec)}
          aria-valuenow={Math.round(currentTime)}
          value={draggedTime ?? currentTime}
          maximumValue={durationSec}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onSlidingStart={setDraggedTime}
          onSlidingComplete={(time) => runTask(() => seekTo(time))}
          style={styles.slider}
        />
        <Text variant="captionStrong" tone="muted" style={styles.time}>
          {formatDuration(durationSec)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  player: { maxWidth: 520, paddingHorizontal: 24, width: "100%" },
  playButton: {
    alignItems: "center",
    backgroundColor: colors.primary,
    borderRadius: radii.full,
    height: 88,
    justifyContent: "center",
    width: 88,
  },
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  time: { flexShrink: 0, fontVariant: ["tabular-nums"] },
}));
