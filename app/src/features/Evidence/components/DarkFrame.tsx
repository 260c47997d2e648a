import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { createTheme, getSizeClass, ThemeContext } from "@/common/theme/theme";

import { mediaColors } from "../styles/mediaColors";

/**
 * Applies the dark theme whatever the preference. Render dialogs outside it:
 * their content takes the app's theme from the portal.
 */
export function DarkTheme({ children }: { children: ReactNode }): ReactNode {
  const sizeClass = getSizeClass(useWindowDimensions().width);
  const theme = useMemo(() => createTheme(true, sizeClass), [sizeClass]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** A full screen in `DarkTheme`. */
export function DarkFrame({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <DarkTheme>
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.frame}>{children}</SafeAreaView>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: mediaColors.stage, flex: 1 },
});
