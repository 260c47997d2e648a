import {
  NavigationContainer,
  type InitialState,
  type NavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo, type ComponentType, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { Portal } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";

import { DialogLayer } from "@/common/components/DialogLayer";
import { MessageHost, PromptHost } from "@/common/feedback/FeedbackHost";
import type { Routes, StackScreens } from "@/common/navigation/routes";
import { createNavigationTheme } from "@/common/theme/libraryThemes";
import { useTheme } from "@/common/theme/theme";
import { TRANSITION_DURATION_MS } from "@/common/theme/tokens";

const Stack = createNativeStackNavigator();

export interface StackNavigatorProps {
  /** The first entry is the initial screen. */
  screens: StackScreens;
  initialState?: InitialState;
  ref?: Ref<NavigationContainerRef<Routes>>;
}

export function StackNavigator({
  screens,
  ...containerProps
}: StackNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer
      {...containerProps}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t("appName") }}
    >
      {/* Dialogs render here, inside the workspace and navigation contexts. */}
      <Portal.Host>
        <DialogLayer>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? "none" : "default",
              animationDuration: TRANSITION_DURATION_MS,
              // From iOS 26, any drag to the right goes back, a pen stroke too.
              fullScreenGestureEnabled: false,
            }}
          >
            {Object.entries(screens).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component as ComponentType}
              />
            ))}
          </Stack.Navigator>
        </DialogLayer>
        <PromptHost />
      </Portal.Host>
      <MessageHost />
    </NavigationContainer>
  );
}
