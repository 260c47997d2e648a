import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { formatDuration } from "@/common/format/formatDuration";

import { mediaColors } from "../styles/mediaColors";

interface RecordingTimerProps {
  elapsedSec: number;
  limitSec: number;
}

/** Also keeps the screen on, because locking it would end the recording. */
export function RecordingTimer({
  elapsedSec,
  limitSec,
}: RecordingTimerProps): ReactNode {
  const { t } = useTranslation("evidence");
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Row role="timer">
      <View style={styles.dot} />
      <Text variant="label" style={styles.digits}>
        {t("recorder.elapsed", {
          elapsed: formatDuration(Math.min(elapsedSec, limitSec)),
          limit: formatDuration(limitSec),
        })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    backgroundColor: mediaColors.recording,
    borderRadius: 5,
    height: 10,
    width: 10,
  },
  digits: { fontVariant: ["tabular-nums"] },
});
