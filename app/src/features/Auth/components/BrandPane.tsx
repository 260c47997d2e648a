import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from "react-native-svg";

import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";

import { BrandIllustration } from "./BrandIllustration";

/** The colors of the app icon, the same in both themes. */
const brandColors = {
  gradientStart: "#7c3aed",
  gradientEnd: "#3b0f86",
  text: "#ffffff",
  mutedText: "#ede9fe",
  accent: "#6ee7b7",
};

/** At the default font size, the illustration and the text need this height. */
const ILLUSTRATION_MIN_HEIGHT = 700;

function Backdrop(): ReactNode {
  const gradientId = useId();
  const circle = { fill: brandColors.text, fillOpacity: 0.06 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={brandColors.gradientStart} />
            <Stop offset="1" stopColor={brandColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Circle cx="100%" cy="0" r="50%" {...circle} />
        <Circle cx="100%" cy="0" r="30%" {...circle} />
      </Svg>
    </View>
  );
}

function Logo(): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width={36}
        height={36}
        viewBox="180 180 664 664"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={96}
      >
        <Path d="M628 268A270 270 0 1 0 772 585" stroke={brandColors.text} />
        <Path d="M408 506L504 602L772 334" stroke={brandColors.accent} />
      </Svg>
    </View>
  );
}

/** A side pane on a wide screen and a header on a narrow one. */
export function BrandPane(): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const styles = useStyles();
  const { isWide } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = isWide && height / fontScale >= ILLUSTRATION_MIN_HEIGHT;
  return (
    <Column gap={20} justify="space-between" style={styles.pane}>
      <Backdrop />
      <Row gap={10}>
        <Logo />
        <Text variant="question" style={styles.text}>
          {t("common:appName")}
        </Text>
      </Row>
      {hasRoom && <BrandIllustration />}
      <Column gap={12}>
        <Text variant="display" style={[styles.text, styles.headline]}>
          {t("brand.headline")}
        </Text>
        {hasRoom && <Text style={styles.summary}>{t("brand.summary")}</Text>}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook(({ isWide, isLarge }) => ({
  pane: {
    backgroundColor: brandColors.gradientEnd,
    borderRadius: isWide ? 28 : 24,
    flex: isWide ? 1 : undefined,
    overflow: "hidden",
    padding: isLarge ? 44 : 24,
  },
  text: { color: brandColors.text },
  headline: isWide
    ? { maxWidth: 400 }
    : { fontSize: 22, letterSpacing: -0.3, lineHeight: 28, maxWidth: 240 },
  summary: {
    color: brandColors.mutedText,
    fontSize: 16,
    lineHeight: 24,
    maxWidth: 440,
  },
}));
