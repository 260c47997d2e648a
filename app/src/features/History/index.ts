import type { StackScreens } from "@/common/navigation/routes";

import { HistoryScreen } from "./screens/HistoryScreen";

export { ConflictBanner } from "./components/ConflictBanner";
export { ConflictNotice } from "./components/ConflictNotice";

export const historyScreens: StackScreens = { History: HistoryScreen };
