import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";

const WIDTH = 44;
const HEIGHT = 132;
const RADIUS = 12;

interface ChartColumnProps {
  label: string;
  /** The text alternative of the column. */
  summary: string;
  tone: ToneName;
  value: number;
  /** The value of a full column. */
  total: number;
  onPress: () => void;
}

/** One pressable column of a column chart. */
export function ChartColumn({
  label,
  summary,
  tone,
  value,
  total,
  onPress,
}: ChartColumnProps): ReactNode {
  const { colors } = useTheme();
  const height = Math.max((value / total) * HEIGHT, RADIUS);
  return (
    <Touchable aria-label={summary} onPress={onPress} style={styles.column}>
      <Text variant="title" tone={value === 0 ? "muted" : undefined}>
        {value}
      </Text>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={RADIUS} fill={colors.inset} />
        {value > 0 && (
          <Rect
            transform={`translate(0 ${HEIGHT - height})`}
            width={WIDTH}
            height={height}
            rx={RADIUS}
            fill={colors.tones[tone].chart}
          />
        )}
      </Svg>
      <Text variant="caption" tone="muted" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: "center", flex: 1, gap: 8 },
});
