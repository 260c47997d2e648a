import { createContext, use } from "react";

import { darkPalette, lightPalette, type Palette } from "./palettes";

export type SizeClass = "phone" | "compact" | "tablet" | "largeTablet";

export interface Theme {
  colors: Palette;
  isDark: boolean;
  /** Narrower than 600 points. */
  isPhone: boolean;
  /** Wider than 768 points: two panes fit. */
  isWide: boolean;
  /** Wider than 1024 points. */
  isLarge: boolean;
  pagePadding: number;
}

export function getSizeClass(windowWidth: number): SizeClass {
  if (windowWidth > 1024) return "largeTablet";
  if (windowWidth > 768) return "tablet";
  return windowWidth >= 600 ? "compact" : "phone";
}

export function createTheme(isDark: boolean, sizeClass: SizeClass): Theme {
  const isWide = sizeClass === "tablet" || sizeClass === "largeTablet";
  return {
    colors: isDark ? darkPalette : lightPalette,
    isDark,
    isPhone: sizeClass === "phone",
    isWide,
    isLarge: sizeClass === "largeTablet",
    pagePadding: isWide ? 32 : 16,
  };
}

export const ThemeContext = createContext(createTheme(false, "phone"));

export function useTheme(): Theme {
  return use(ThemeContext);
}
