import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView } from "react-native-safe-area-context";

import { IconButton } from "@/common/components/IconButton";
import { Column } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { useTheme } from "@/common/theme/theme";

import { BrandPane } from "./BrandPane";

/** Keeps the button below the focused field clear of the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface AuthLayoutProps {
  title: string;
  message: string;
  /** Rendered above the title. */
  eyebrow?: ReactNode;
  /** Shows a Back button, which replaces the brand on a narrow screen. */
  onBack?: () => void;
  children: ReactNode;
}

/** The frame of the screens that are shown outside a company. */
export function AuthLayout({
  title,
  message,
  eyebrow,
  onBack,
  children,
}: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      {isWide && (
        <Column fill style={styles.sidePane}>
          <BrandPane />
        </Column>
      )}
      <Column fill>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <Column gap={24} style={styles.form}>
            {!isWide && !onBack && <BrandPane />}
            {onBack && (
              <IconButton
                icon="arrow-left"
                label={t("back")}
                isOutlined
                onPress={onBack}
              />
            )}
            <Column gap={6}>
              {eyebrow}
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text tone="muted">{message}</Text>
            </Column>
            <Column gap={16}>{children}</Column>
          </Column>
        </KeyboardAwareScrollView>
      </Column>
    </SafeAreaView>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, pagePadding }) => ({
  screen: { backgroundColor: colors.background, flex: 1, flexDirection: "row" },
  sidePane: { paddingStart: 16, paddingVertical: 16 },
  scrollContent: {
    flexGrow: 1,
    justifyContent: isPhone ? "flex-start" : "center",
    padding: pagePadding,
  },
  form: {
    alignSelf: "center",
    maxWidth: isPhone ? undefined : 420,
    width: "100%",
  },
}));
