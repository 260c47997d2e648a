import type { StackScreens, TabScreens } from "@/common/navigation/routes";

export const insightsScreens: StackScreens = {};
export const insightsTab: TabScreens = {};
