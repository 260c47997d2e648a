import type { StackScreens, TabScreens } from "@/common/navigation/routes";

import { ActionsScreen } from "./screens/ActionsScreen";
import { CorrectiveActionScreen } from "./screens/CorrectiveActionScreen";

export { ActionLink } from "./components/ActionLink";
export { ActionRow } from "./components/ActionRow";
export { AddActionButton } from "./components/AddActionButton";
export { FindingActions } from "./components/FindingActions";
export { useAuditActions } from "./hooks/actionQueries";

export const actionsScreens: StackScreens = {
  CorrectiveAction: CorrectiveActionScreen,
};
export const actionsTab: TabScreens = { Actions: ActionsScreen };
