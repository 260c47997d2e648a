import { Appearance } from "react-native";

import type { SystemAppearance } from "./SystemAppearance";

export const expoSystemAppearance: SystemAppearance = {
  setTheme: (theme) =>
    Appearance.setColorScheme(theme === "system" ? "auto" : theme),
};
