import type { ReactNode } from "react";

import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { Field } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface PickerFieldProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  onPress: () => void;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

/** A field that shows a value and opens a picker when pressed. */
export function PickerField({
  label,
  valueText,
  placeholder,
  onPress,
  icon = "chevron-down",
  hint,
  error,
  isDisabled = false,
}: PickerFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          styles.box,
          isDisabled && styles.disabled,
          Boolean(error) && styles.invalid,
        ]}
      >
        <Column fill>
          <Text tone={valueText === undefined ? "muted" : undefined}>
            {valueText ?? placeholder}
          </Text>
        </Column>
        <Icon name={icon} color={colors.mutedText} />
      </Touchable>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    alignItems: "center",
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: "row",
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  disabled: { backgroundColor: colors.inset },
  invalid: { borderColor: colors.tones.negative.text },
}));
