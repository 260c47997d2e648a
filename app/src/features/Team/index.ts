import type { StackScreens } from "@/common/navigation/routes";

import { TeamScreen } from "./screens/TeamScreen";

export const teamScreens: StackScreens = { Team: TeamScreen };
