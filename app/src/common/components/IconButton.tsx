import type { ReactNode } from "react";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isOutlined?: boolean;
  isDisabled?: boolean;
  tone?: ToneName;
}

export function IconButton({
  icon,
  label,
  onPress,
  isOutlined = false,
  isDisabled = false,
  tone,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isOutlined && styles.outlined,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={tone && colors.tones[tone].text} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    alignItems: "center",
    borderRadius: radii.button,
    height: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
  },
  outlined: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
  },
  disabled: { opacity: 0.35 },
}));
