import type { StackScreens, TabScreens } from "@/common/navigation/routes";

import { InsightListScreen } from "./screens/InsightListScreen";
import { InsightsScreen } from "./screens/InsightsScreen";

export const insightsScreens: StackScreens = { InsightList: InsightListScreen };
export const insightsTab: TabScreens = { Insights: InsightsScreen };
