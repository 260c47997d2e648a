import type { TextStyle } from "react-native";

export const fonts = {
  light: "Inter_300Light",
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
} as const;

export const radii = { card: 16, button: 14, field: 12, full: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const FORM_MAX_WIDTH = 720;
export const READING_MAX_WIDTH = 900;
export const TRANSITION_DURATION_MS = 200;

export const textVariants = {
  display: { fontFamily: fonts.light, fontSize: 38, letterSpacing: -0.8 },
  figure: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
  question: {
    fontFamily: fonts.semibold,
    fontSize: 23,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
