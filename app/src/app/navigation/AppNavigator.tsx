import type { ReactNode } from "react";

import { Screen } from "@/common/components/Screen";
import { Skeleton } from "@/common/components/Skeleton";
import { runTask } from "@/common/feedback/messages";
import { useServices, useSessionState } from "@/common/hooks/useServices";
import { actionsScreens } from "@/features/Actions";
import { auditPlanningScreens, auditsScreens } from "@/features/Audits";
import {
  accountScreens,
  noCompanyScreens,
  signedOutScreens,
} from "@/features/Auth";
import { evidenceScreens } from "@/features/Evidence";
import { findingsScreens } from "@/features/Findings";
import { historyScreens } from "@/features/History";
import { insightsScreens } from "@/features/Insights";
import { questionsScreens } from "@/features/Questions";
import { reportScreens } from "@/features/Report";
import { syncScreens } from "@/features/Sync";
import { teamScreens } from "@/features/Team";
import { templatesScreens } from "@/features/Templates";

import { CrashScreen } from "../CrashScreen";
import { WorkspaceProvider } from "../providers/WorkspaceProvider";
import { StackNavigator, type StackNavigatorProps } from "./StackNavigator";
import { TabNavigator } from "./TabNavigator";

const auditorScreens = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...actionsScreens,
  ...auditsScreens,
  ...evidenceScreens,
  ...findingsScreens,
  ...historyScreens,
  ...questionsScreens,
  ...reportScreens,
  ...syncScreens,
};

const plannerScreens = {
  ...auditorScreens,
  ...auditPlanningScreens,
  ...insightsScreens,
  ...teamScreens,
  ...templatesScreens,
};

/** Shows the screens that the session's state and the user's role allow. */
export function AppNavigator(
  props: Omit<StackNavigatorProps, "screens">,
): ReactNode {
  const { session } = useServices();
  const state = useSessionState();
  switch (state.status) {
    case "starting":
      return (
        <Screen>
          <Skeleton />
        </Screen>
      );
    case "failed":
      return (
        <CrashScreen
          onRestart={() => void session.start()}
          onLogout={() => runTask(() => session.signOut())}
        />
      );
    case "signedOut":
      return (
        <StackNavigator key="signedOut" {...props} screens={signedOutScreens} />
      );
    case "noCompany":
      return (
        <StackNavigator key="noCompany" {...props} screens={noCompanyScreens} />
      );
    case "signedIn":
      return (
        <WorkspaceProvider
          key={`${state.user.id}:${state.company.id}`}
          workspace={state.workspace}
        >
          <StackNavigator
            {...props}
            screens={
              state.company.role === "planner" ? plannerScreens : auditorScreens
            }
          />
        </WorkspaceProvider>
      );
  }
}
