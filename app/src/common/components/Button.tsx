import type { ReactNode } from "react";
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import type { Palette } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "outlined" | "tonal" | "text" | "danger";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows the icon alone; `label` is then read by screen readers only. */
  isLabelHidden?: boolean;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Rendered after the label, such as a `CountBadge`. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  fill: string;
  content: string;
  border?: string;
}

function getButtonColors(
  colors: Palette,
  variant: ButtonVariant,
): ButtonColors {
  const { primary, negative } = colors.tones;
  switch (variant) {
    case "primary":
      return { fill: colors.primary, content: colors.onPrimary };
    case "outlined":
      return {
        fill: colors.surface,
        content: colors.text,
        border: colors.border,
      };
    case "tonal":
      return { fill: primary.container, content: primary.text };
    case "text":
      return { fill: "transparent", content: colors.primary };
    case "danger":
      return { fill: negative.container, content: negative.text };
  }
}

export function Button({
  label,
  onPress,
  variant = "outlined",
  icon,
  trailingIcon,
  isLabelHidden = false,
  accessibilityLabel,
  isDisabled = false,
  isLoading = false,
  children,
  style,
}: ButtonProps): ReactNode {
  const { fill, content, border } = getButtonColors(useTheme().colors, variant);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: border ?? fill },
        (isLabelHidden || variant === "text") && styles.narrow,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={content} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      {!isLabelHidden && (
        <Text variant="label" isCentered style={{ color: content }}>
          {label}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} color={content} />}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.button,
    borderWidth: 1,
    flexDirection: "row",
    gap: 8,
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 18,
    paddingVertical: 6,
  },
  narrow: { paddingHorizontal: 12 },
  disabled: { opacity: 0.45 },
});
