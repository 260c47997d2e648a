import type { StackScreens } from "@/common/navigation/routes";

import { QuestionStepScreen } from "./screens/QuestionStepScreen";

export const questionsScreens: StackScreens = {
  QuestionStep: QuestionStepScreen,
};
