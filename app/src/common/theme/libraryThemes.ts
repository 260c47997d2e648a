import {
  DarkTheme,
  DefaultTheme,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from "react-native-paper";

import type { Theme } from "./theme";
import { fonts } from "./tokens";

export function createPaperTheme({ colors, isDark }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const { primary, negative } = colors.tones;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.medium, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: primary.container,
      onPrimaryContainer: primary.text,
      secondaryContainer: primary.container,
      onSecondaryContainer: primary.text,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.mutedText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: isDark ? "#5b21b6" : "#c084fc",
      outline: colors.mutedText,
      outlineVariant: colors.border,
      error: negative.text,
      errorContainer: negative.container,
      onErrorContainer: negative.text,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(theme: Theme): NavigationTheme {
  const { colors, isDark } = theme;
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.tones.negative.text,
    },
  };
}
