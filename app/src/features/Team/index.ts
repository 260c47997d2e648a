import type { StackScreens } from "@/common/navigation/routes";

export const teamScreens: StackScreens = {};
