import type { StackScreens, TabScreens } from "@/common/navigation/routes";

export const actionsScreens: StackScreens = {};
export const actionsTab: TabScreens = {};
