import type { StackScreens, TabScreens } from "@/common/navigation/routes";

export const auditsScreens: StackScreens = {};
export const auditsTab: TabScreens = {};
