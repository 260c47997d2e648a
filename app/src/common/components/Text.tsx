import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { textVariants } from "@/common/theme/tokens";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textVariants;
  tone?: ToneName | "muted";
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  tone,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? 1.4 : undefined}
      {...props}
      style={[
        styles.text,
        styles[variant],
        colorStyles[tone ?? "plain"],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  ...textVariants,
  display: {
    ...textVariants.display,
    fontSize: isPhone ? 32 : 38,
    lineHeight: isPhone ? 39 : 46,
  },
  text: { flexShrink: 1 },
  centered: { textAlign: "center" },
}));

const useColorStyles = createStyleHook(({ colors }) => ({
  plain: { color: colors.text },
  muted: { color: colors.mutedText },
  primary: { color: colors.tones.primary.text },
  positive: { color: colors.tones.positive.text },
  negative: { color: colors.tones.negative.text },
  neutral: { color: colors.tones.neutral.text },
  warning: { color: colors.tones.warning.text },
  information: { color: colors.tones.information.text },
}));
