import type { StackScreens } from "@/common/navigation/routes";

export { LastSyncLabel } from "./components/LastSyncLabel";
export { SyncButton } from "./components/SyncButton";

export const syncScreens: StackScreens = {};
