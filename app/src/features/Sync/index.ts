import type { StackScreens } from "@/common/navigation/routes";

import { LateChangesScreen } from "./screens/LateChangesScreen";
import { SyncScreen } from "./screens/SyncScreen";

export { LastSyncLabel } from "./components/LastSyncLabel";
export { LateChangesNotice } from "./components/LateChangesNotice";
export { ReopenDialog } from "./components/ReopenDialog";
export { SyncButton } from "./components/SyncButton";

export const syncScreens: StackScreens = {
  Sync: SyncScreen,
  LateChanges: LateChangesScreen,
};
