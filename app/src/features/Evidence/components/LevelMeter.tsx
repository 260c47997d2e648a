import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Row } from "@/common/components/Stack";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { MAX_AUDIO_DURATION_SEC } from "@/media/quality";
import type { AudioRecorder } from "@/platform/media/Recorders";

import { RecordingTimer } from "./RecordingTimer";

const POLL_INTERVAL_MS = 100;
const BAR_COUNT = 72;
const METER_HEIGHT = 40;
/** Levels below this are shown as silence. */
const NOISE_FLOOR_DB = -55;

interface LevelMeterProps {
  recorder: AudioRecorder;
  /** Called at the duration limit and when the system interrupts recording. */
  onEnd: () => void;
}

/** The timer and the recent input levels of a running `recorder`. */
export function LevelMeter({ recorder, onEnd }: LevelMeterProps): ReactNode {
  const { t } = useTranslation("evidence");
  const styles = useStyles();
  const [elapsedSec, setElapsedSec] = useState(0);
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  const pollRecorder = useEffectEvent(() => {
    const { isRecording, durationMs, levelDb } = recorder.getStatus();
    const level = Math.min(Math.max(1 - levelDb / NOISE_FLOOR_DB, 0), 1);
    setElapsedSec(durationMs / 1000);
    setLevels((previous) => [...previous.slice(1), level]);
    if (!isRecording || durationMs >= MAX_AUDIO_DURATION_SEC * 1000) onEnd();
  });
  useEffect(() => {
    const interval = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <Row gap={16} style={styles.container}>
      <RecordingTimer
        elapsedSec={elapsedSec}
        limitSec={MAX_AUDIO_DURATION_SEC}
      />
      <Row
        fill
        accessible
        role="img"
        aria-label={t("recorder.level")}
        gap={3}
        justify="flex-end"
        style={styles.meter}
      >
        {levels.map((level, index) => (
          <View
            key={index}
            style={[styles.bar, { height: level * METER_HEIGHT }]}
          />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, flexShrink: 1 },
  meter: { height: METER_HEIGHT, overflow: "hidden" },
  bar: {
    backgroundColor: colors.primary,
    borderRadius: 2,
    minHeight: 4,
    width: 4,
  },
}));
