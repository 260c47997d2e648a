import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/common/components/Button";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { radii } from "@/common/theme/tokens";
import type { AudioRecorder } from "@/platform/media/Recorders";

import { LevelMeter } from "./LevelMeter";

interface AudioRecorderBarProps {
  recorder: AudioRecorder;
  onStop: () => void;
}

/** Replaces the capture buttons, so the rest of the question stays usable. */
export function AudioRecorderBar({
  recorder,
  onStop,
}: AudioRecorderBarProps): ReactNode {
  const { t } = useTranslation("evidence");
  const styles = useStyles();
  return (
    <View role="group" aria-label={t("recorder.title")} style={styles.bar}>
      <LevelMeter recorder={recorder} onEnd={onStop} />
      <Button
        variant="primary"
        icon="stop"
        label={t("recorder.stop")}
        onPress={onStop}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  bar: {
    backgroundColor: colors.tones.primary.container,
    borderRadius: radii.card,
    flexDirection: isPhone ? "column" : "row",
    gap: isPhone ? 8 : 16,
    padding: isPhone ? 12 : 8,
    paddingStart: isPhone ? 12 : 16,
  },
}));
