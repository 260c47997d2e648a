import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { IconButton } from "@/common/components/IconButton";
import { LiveRegion } from "@/common/components/LiveRegion";
import { Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useTheme } from "@/common/theme/theme";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

/** In a narrower window the label would leave the slider no track. */
const LABEL_MIN_WINDOW_WIDTH = 375;

interface ScorePickerProps {
  score: number | null;
  maxScore: number;
  isDisabled: boolean;
  onChange: (score: number) => void;
}

export function ScorePicker({
  score,
  maxScore,
  isDisabled,
  onChange,
}: ScorePickerProps): ReactNode {
  const { t } = useTranslation(["questions", "common"]);
  const { colors, isPhone } = useTheme();
  const hasLabel = useWindowDimensions().width >= LABEL_MIN_WINDOW_WIDTH;
  const position = score ?? 0;
  return (
    <Row gap={isPhone ? 8 : 12}>
      {hasLabel && (
        <Text variant="overline" tone="muted" maxFontSizeMultiplier={1.2}>
          {t("common:score")}
        </Text>
      )}
      <IconButton
        icon="minus"
        label={t("decreaseScore")}
        isOutlined
        isDisabled={isDisabled || score === 0}
        onPress={() => onChange(Math.max(0, position - 1))}
      />
      <Slider
        aria-label={t("common:score")}
        aria-valuemin={0}
        aria-valuemax={maxScore}
        aria-valuenow={position}
        disabled={isDisabled}
        minimumValue={0}
        maximumValue={maxScore}
        step={1}
        tapToSeek
        value={position}
        onSlidingComplete={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={
          score === null ? colors.tones.neutral.chart : colors.primary
        }
        style={styles.slider}
      />
      <IconButton
        icon="plus"
        label={t("increaseScore")}
        isOutlined
        isDisabled={isDisabled || score === maxScore}
        onPress={() => onChange(position + 1)}
      />
      <LiveRegion message={score?.toString()}>
        <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.value}>
          {score ?? t("noScore")}
          <Text variant="bodyStrong" tone="muted" maxFontSizeMultiplier={1.3}>
            {t("common:outOf", { max: maxScore })}
          </Text>
        </Text>
      </LiveRegion>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
  value: { flexShrink: 0, minWidth: 44, textAlign: "right" },
});
