import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { createStyleHook } from "@/common/theme/createStyleHook";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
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
  const { colors } = useTheme();
  const styles = useStyles();
  let color = colors.text;
  if (tone)
    color = tone === "muted" ? colors.mutedText : colors.tones[tone].text;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? 1.4 : undefined}
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color },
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
