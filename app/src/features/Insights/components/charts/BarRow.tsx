import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/common/components/Icon";
import {
  ProgressBar,
  type ChartSegment,
} from "@/common/components/ProgressBar";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { useTheme } from "@/common/theme/theme";
import { TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

const CAPTION_GAP = "\u2002";

interface BarRowProps {
  title: string;
  caption?: string;
  valueText: string;
  /** The text alternative of the whole row. */
  summary: string;
  segments: ChartSegment[];
  /** The value of a full bar. */
  total: number;
  leading?: ReactNode;
  onPress: () => void;
}

/** One pressable bar of a horizontal bar chart. */
export function BarRow({
  title,
  caption,
  valueText,
  summary,
  segments,
  total,
  leading,
  onPress,
}: BarRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={summary} onPress={onPress} style={styles.row}>
      {leading}
      <Column fill gap={6}>
        <Row align="flex-end" gap={12}>
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
              {caption ? (
                <Text variant="caption" tone="muted">
                  {CAPTION_GAP + caption}
                </Text>
              ) : null}
            </Text>
          </Column>
          <Text variant="captionStrong">{valueText}</Text>
        </Row>
        <View aria-hidden>
          <ProgressBar label={summary} segments={segments} total={total} />
        </View>
      </Column>
      <Icon name="chevron-right" size={20} color={colors.mutedText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: 12,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
