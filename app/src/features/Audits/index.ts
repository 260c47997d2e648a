import type { StackScreens, TabScreens } from "@/common/navigation/routes";

import { AuditDetailScreen } from "./screens/AuditDetailScreen";
import { AuditFormScreen } from "./screens/AuditFormScreen";
import { AuditPlanScreen } from "./screens/AuditPlanScreen";

export const auditsScreens: StackScreens = { AuditDetail: AuditDetailScreen };
export const auditPlanningScreens: StackScreens = {
  AuditForm: AuditFormScreen,
};
export const auditsTab: TabScreens = { AuditPlan: AuditPlanScreen };
