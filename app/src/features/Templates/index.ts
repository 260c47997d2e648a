import type { StackScreens, TabScreens } from "@/common/navigation/routes";

export const templatesScreens: StackScreens = {};
export const templatesTab: TabScreens = {};
