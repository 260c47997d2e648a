import type { ReactNode } from "react";
import { Platform, View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

export interface ChartSegment {
  tone: ToneName;
  value: number;
}

interface ProgressBarProps {
  label: string;
  segments: ChartSegment[];
  total: number;
}

export function ProgressBar({
  label,
  segments,
  total,
}: ProgressBarProps): ReactNode {
  const { tones } = useTheme().colors;
  const styles = useStyles();
  const filledValue = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View
      // On Android it would become a separate stop inside a pressable row.
      accessible={Platform.OS === "ios"}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={filledValue}
      style={styles.track}
    >
      {segments
        .filter(({ value }) => value > 0)
        .map(({ tone, value }) => (
          <View
            key={tone}
            style={[
              styles.segment,
              { flexGrow: value, backgroundColor: tones[tone].chart },
            ]}
          />
        ))}
      {filledValue < total && (
        <View style={{ flexGrow: total - filledValue }} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isDark }) => ({
  track: {
    backgroundColor: isDark ? colors.border : colors.inset,
    borderRadius: radii.full,
    flexDirection: "row",
    gap: 2,
    height: 8,
    overflow: "hidden",
  },
  segment: { minWidth: 2 },
}));
