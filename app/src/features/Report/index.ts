import type { StackScreens } from "@/common/navigation/routes";

import { ReportDetailsScreen } from "./screens/ReportDetailsScreen";
import { ReportScreen } from "./screens/ReportScreen";
import { SignatureScreen } from "./screens/SignatureScreen";

export const reportScreens: StackScreens = {
  Report: ReportScreen,
  ReportDetails: ReportDetailsScreen,
  Signature: SignatureScreen,
};
