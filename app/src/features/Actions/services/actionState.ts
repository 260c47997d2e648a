import type { IconName } from "@/common/components/Icon";
import type { ToneName } from "@/common/theme/palettes";
import { isActionOverdue } from "@/domain/actions";
import type { ActionStatus, CorrectiveAction } from "@/domain/records";

type ActionState = ActionStatus | "overdue";

export const stateAppearances: Record<
  ActionState,
  { tone: ToneName; icon: IconName }
> = {
  open: { tone: "primary", icon: "progress-wrench" },
  overdue: { tone: "negative", icon: "clock-alert-outline" },
  done: { tone: "information", icon: "check" },
  verified: { tone: "positive", icon: "check-decagram" },
};

export function getActionState(
  action: CorrectiveAction,
  today: string,
): ActionState {
  return isActionOverdue(action, today) ? "overdue" : action.status;
}
