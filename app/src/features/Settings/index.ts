import type { StackScreens, TabScreens } from "@/common/navigation/routes";

export const settingsScreens: StackScreens = {};
export const settingsTab: TabScreens = {};
