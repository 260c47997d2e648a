import type { TabScreens } from "@/common/navigation/routes";

import { SettingsScreen } from "./screens/SettingsScreen";

export { accountScreens as settingsScreens } from "@/features/Auth";

export const settingsTab: TabScreens = { Settings: SettingsScreen };
