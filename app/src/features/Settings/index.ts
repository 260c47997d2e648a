import type { TabScreens } from "@/common/navigation/routes";

import { SettingsScreen } from "./screens/SettingsScreen";

export const settingsTab: TabScreens = { Settings: SettingsScreen };
