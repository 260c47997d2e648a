import { StatusBar } from "expo-status-bar";
import {
  useLayoutEffect,
  useMemo,
  type ComponentProps,
  type ReactNode,
} from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { PaperProvider } from "react-native-paper";

import { Icon } from "@/common/components/Icon";
import { usePreference, useServices } from "@/common/hooks/useServices";
import { createPaperTheme } from "@/common/theme/libraryThemes";
import { createTheme, getSizeClass, ThemeContext } from "@/common/theme/theme";

/** Paper's own icons are unlabeled images to a screen reader; ours are hidden. */
const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: (props) => <Icon {...props} />,
};

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const preference = usePreference("theme");
  const { appearance } = useServices().core;
  useLayoutEffect(
    () => appearance.setTheme(preference),
    [appearance, preference],
  );
  const systemScheme = useColorScheme();
  const isDark =
    (preference === "system" ? systemScheme : preference) === "dark";
  const sizeClass = getSizeClass(useWindowDimensions().width);
  const theme = useMemo(
    () => createTheme(isDark, sizeClass),
    [isDark, sizeClass],
  );
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
