import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyleHook } from "@/common/theme/createStyleHook";

import { FormScrollView } from "./FormScrollView";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { Row } from "./Stack";

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** Pass `false` when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Centers the page and limits its width, such as `FORM_MAX_WIDTH`. */
  maxWidth?: number;
  /** Buttons that stay visible, above the keyboard too. */
  footer?: ReactNode;
}

/** The frame of a page: background, safe areas, header and keyboard handling. */
export function Screen({
  children,
  isScrollable = true,
  maxWidth = 1400,
  footer,
  title,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const page = (
    <View
      style={[
        styles.page,
        isScrollable ? styles.scrolled : styles.fill,
        { maxWidth },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {children}
    </View>
  );
  const contentInsets = {
    ...sideInsets,
    paddingBottom: footer ? 0 : bottomInset,
  };
  const footerBar = footer && (
    <View style={[styles.footer, sideInsets]}>
      <Row
        wrap
        gap={12}
        justify="flex-end"
        style={[styles.footerRow, { maxWidth }]}
      >
        {footer}
      </Row>
    </View>
  );
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.shape} />
      {isScrollable ? (
        <FormScrollView
          footer={footerBar}
          contentContainerStyle={[styles.scrollContent, contentInsets]}
        >
          {page}
        </FormScrollView>
      ) : (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          style={styles.fill}
        >
          <View style={[styles.fill, contentInsets]}>{page}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
      {footer && <View style={[styles.footerInset, { height: bottomInset }]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, pagePadding }) => ({
  screen: { backgroundColor: colors.background, flex: 1, overflow: "hidden" },
  shape: {
    backgroundColor: colors.backgroundShape,
    borderRadius: 120,
    height: 300,
    pointerEvents: "none",
    position: "absolute",
    right: -60,
    top: isPhone ? -160 : -185,
    transform: [{ rotate: "8deg" }],
    width: isPhone ? 280 : "70%",
  },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  page: {
    alignSelf: "center",
    gap: 16,
    paddingHorizontal: pagePadding,
    paddingTop: 20,
    width: "100%",
  },
  scrolled: { flexGrow: 1, paddingBottom: 32 },
  footerInset: { backgroundColor: colors.surface },
  footer: {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  footerRow: {
    alignSelf: "center",
    paddingHorizontal: pagePadding,
    paddingVertical: 12,
    width: "100%",
  },
}));
