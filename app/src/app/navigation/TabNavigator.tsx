import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";

import { useIsPlanner } from "@/common/hooks/useWorkspace";
import { actionsTab } from "@/features/Actions";
import { auditsTab } from "@/features/Audits";
import { insightsTab } from "@/features/Insights";
import { settingsTab } from "@/features/Settings";
import { templatesTab } from "@/features/Templates";

import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactNode {
  const isPlanner = useIsPlanner();
  const tabs = {
    ...auditsTab,
    ...actionsTab,
    ...(isPlanner && { ...insightsTab, ...templatesTab }),
    ...settingsTab,
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(tabs).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
