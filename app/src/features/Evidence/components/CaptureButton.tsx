import type { ReactNode } from "react";

import { Icon, type IconName } from "@/common/components/Icon";
import { Text } from "@/common/components/Text";
import { Touchable } from "@/common/components/Touchable";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

interface CaptureButtonProps {
  icon: IconName;
  label: string;
  /** Shown below the icon instead of `label` when `isCompact`. */
  shortLabel: string;
  isCompact: boolean;
  /** Dims the button. It stays pressable, so that it can give this reason. */
  unavailableReason?: string | null;
  onPress: () => void;
}

export function CaptureButton({
  icon,
  label,
  shortLabel,
  isCompact,
  unavailableReason,
  onPress,
}: CaptureButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = unavailableReason
    ? colors.mutedText
    : colors.tones.primary.text;
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={unavailableReason ?? undefined}
      onPress={onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.wide,
        Boolean(unavailableReason) && styles.unavailable,
      ]}
    >
      <Icon name={icon} color={color} />
      <Text
        variant={isCompact ? "captionStrong" : "label"}
        numberOfLines={1}
        style={{ color }}
      >
        {isCompact ? shortLabel : label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    alignItems: "center",
    backgroundColor: colors.tones.primary.container,
    borderRadius: radii.button,
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 4,
  },
  wide: {
    flexBasis: 0,
    flexDirection: "row",
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
  },
  compact: {
    gap: 2,
    minHeight: 60,
    minWidth: TOUCH_TARGET_SIZE,
    paddingVertical: 8,
  },
  unavailable: { backgroundColor: colors.inset },
}));
