import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox" | "button";
  tone?: ToneName;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A selectable pill. `ChipGroup` arranges a single choice. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = "radio",
  tone = "primary",
  icon,
  isDisabled = false,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { text, container } = useTheme().colors.tones[tone];
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isSelected && { backgroundColor: container, borderColor: container },
        ]}
      >
        {icon && (
          <Icon name={icon} size={18} color={isSelected ? text : undefined} />
        )}
        <Text
          variant={isSelected ? "label" : "bodyStrong"}
          tone={isSelected ? tone : undefined}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TOUCH_TARGET_SIZE,
  },
  pill: {
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.full,
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 15,
  },
  label: { fontSize: 14, lineHeight: 20 },
}));
