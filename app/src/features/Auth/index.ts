import type { StackScreens } from "@/common/navigation/routes";

export const signedOutScreens: StackScreens = {};
export const noCompanyScreens: StackScreens = {};
