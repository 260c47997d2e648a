import type { StackScreens } from "@/common/navigation/routes";

import { FindingsScreen } from "./screens/FindingsScreen";
import { GeneralFindingsScreen } from "./screens/GeneralFindingsScreen";

export { FindingEditors } from "./components/FindingEditors";
export { useAnswerReplacement } from "./hooks/useAnswerReplacement";

export const findingsScreens: StackScreens = {
  Findings: FindingsScreen,
  GeneralFindings: GeneralFindingsScreen,
};
