import { use, useRef, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
  type ViewInstance,
} from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";
import { fonts, radii, TOUCH_TARGET_SIZE } from "@/common/theme/tokens";

import { Field } from "./Field";
import { Icon, type IconName } from "./Icon";
import { FocusedFieldContext } from "./PaneScrollView";

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  /** `label` is then read by screen readers only; give a placeholder. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** Rendered inside the field, after the text. */
  trailing?: ReactNode;
  /** The visible line count of a `multiline` field before it grows. */
  minLines?: number;
  isRounded?: boolean;
  ref?: Ref<TextInputInstance>;
}

const LINE_HEIGHT = 21;
const VERTICAL_PADDING = 13;

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  minLines = 2,
  isRounded = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef<ViewInstance>(null);
  const setFocusedField = use(FocusedFieldContext);
  const { value = "", maxLength, multiline } = inputProps;
  const isAtLimit = isFocused && value.length === maxLength;
  const minHeight = minLines * LINE_HEIGHT + 2 * VERTICAL_PADDING;
  return (
    <Field
      label={isLabelHidden ? undefined : label}
      hint={isAtLimit ? t("characterLimit", { count: maxLength }) : hint}
      error={error}
    >
      <View
        ref={boxRef}
        style={[
          styles.box,
          isRounded && styles.rounded,
          inputProps.readOnly && styles.readOnly,
          isFocused && !inputProps.readOnly && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color={colors.mutedText} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          {...inputProps}
          onChangeText={(text) =>
            inputProps.onChangeText?.(text.replaceAll("\0", ""))
          }
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(boxRef.current);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, multiline && [styles.multiline, { minHeight }]]}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    alignItems: "flex-start",
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 1,
    flexDirection: "row",
  },
  rounded: { borderRadius: radii.full },
  readOnly: { backgroundColor: colors.inset },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.tones.negative.text },
  icon: { alignSelf: "center", marginEnd: -6, marginStart: 14 },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 15,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: 0,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: 14,
  },
  multiline: {
    lineHeight: LINE_HEIGHT,
    maxHeight: 280,
    paddingVertical: VERTICAL_PADDING,
    textAlignVertical: "top",
  },
}));
