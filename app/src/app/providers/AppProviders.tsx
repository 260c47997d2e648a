import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ServicesContext, type Services } from "@/common/hooks/useServices";

import { ErrorBoundary } from "../ErrorBoundary";
import { LanguageProvider } from "./LanguageProvider";
import { ThemeProvider } from "./ThemeProvider";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({
  services,
  children,
}: AppProvidersProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LanguageProvider>
              <ThemeProvider>
                <ErrorBoundary crashReporter={services.core.crashReporter}>
                  {children}
                </ErrorBoundary>
              </ThemeProvider>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
