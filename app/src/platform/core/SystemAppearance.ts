/** Styles what the system draws: the keyboard, pickers and share sheets. */
export interface SystemAppearance {
  setTheme(theme: "system" | "light" | "dark"): void;
}
