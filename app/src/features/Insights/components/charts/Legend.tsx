import type { ReactNode } from "react";
import { View } from "react-native";

import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { Icon } from "@/common/components/Icon";

interface LegendEntry {
  label: string;
  tone: ToneName;
  valueText: string;
}

function Swatch({ tone }: { tone: ToneName }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().colors.tones[tone].chart;
  return <View style={[styles.swatch, { backgroundColor }]} />;
}

export function Legend({ entries }: { entries: LegendEntry[] }): ReactNode {
  return (
    <Column gap={6}>
      {entries.map(({ label, tone, valueText }) => (
        <Row key={tone} accessible gap={6}>
          <Swatch tone={tone} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="captionStrong">{valueText}</Text>
        </Row>
      ))}
    </Column>
  );
}

interface LegendButtonProps extends LegendEntry {
  summary?: string;
  onPress: () => void;
}

/** A legend entry that opens the records of its series. */
export function LegendButton({
  label,
  tone,
  valueText,
  summary = `${label}: ${valueText}`,
  onPress,
}: LegendButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={summary} onPress={onPress} style={styles.button}>
      <Swatch tone={tone} />
      <Text variant="caption" style={styles.buttonLabel}>
        {label}
      </Text>
      <Text variant="label">{valueText}</Text>
      <Icon name="chevron-right" size={18} color={colors.mutedText} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  swatch: { borderRadius: radii.full, height: 10, width: 10 },
  button: {
    alignItems: "center",
    backgroundColor: colors.background,
    borderRadius: radii.field,
    flexDirection: "row",
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
    paddingEnd: 6,
    paddingStart: 12,
  },
  buttonLabel: { flexGrow: 1 },
}));
