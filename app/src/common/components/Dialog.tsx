import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Animated,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Modal, Portal } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { dismissMessage } from "@/common/feedback/messages";
import { createStyleHook } from "@/common/theme/createStyleHook";
import { TRANSITION_DURATION_MS } from "@/common/theme/tokens";

import { DialogLayer } from "./DialogLayer";
import { IconButton } from "./IconButton";
import { PaneScrollView } from "./PaneScrollView";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

/**
 * In a lower window, the keyboard, the title and the buttons would leave no room
 * for the content, so all of them scroll. It grows with the font size.
 */
const FIXED_FRAME_MIN_HEIGHT = 560;

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children?: ReactNode;
  /** Buttons, with the main one last. */
  actions?: ReactNode;
  /** Removes the content's padding, for rows that span the dialog. */
  isFlush?: boolean;
  /** Takes the full height and does not scroll, for a virtualized list. */
  isFullHeight?: boolean;
  maxWidth?: number;
}

/**
 * A centered dialog on a tablet and a bottom sheet on a phone, shown while
 * mounted. Its content renders in a portal one commit later, so a text field's
 * state belongs in a component inside the dialog, or the caret jumps.
 */
export function Dialog({
  title,
  onDismiss,
  children,
  actions,
  isFlush = false,
  isFullHeight = false,
  maxWidth = 520,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const initialOffset = useReducedMotion() ? 0 : 24;
  const [translateY] = useState(() => new Animated.Value(initialOffset));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: TRANSITION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [translateY]);
  // The field that has the keyboard is behind the dialog.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // An earlier snackbar would cover the buttons of a bottom sheet.
  useEffect(dismissMessage, []);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isFrameFixed =
    isFullHeight || height / fontScale >= FIXED_FRAME_MIN_HEIGHT;

  const header = (
    <Row style={styles.header}>
      <Column fill style={styles.title}>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <IconButton icon="close" label={t("close")} onPress={onDismiss} />
    </Row>
  );
  const footer = actions && (
    <Column gap={8} style={styles.actions}>
      {actions}
    </Column>
  );

  return (
    <Portal>
      <DialogLayer>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t("dismiss")}
          contentContainerStyle={styles.modal}
          // The modal itself applies the top and bottom insets.
          style={{ marginLeft: insets.left, marginRight: insets.right }}
        >
          {/* Paper's surface fills the window and so covers its own backdrop. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <KeyboardAvoidingView
            automaticOffset
            behavior="padding"
            pointerEvents="box-none"
            style={styles.frame}
          >
            <Animated.View
              role="dialog"
              aria-label={title}
              style={[
                styles.dialog,
                isFullHeight && styles.fullHeight,
                { maxWidth, transform: [{ translateY }] },
              ]}
            >
              {isFrameFixed && header}
              {isFullHeight ? (
                <Column fill>{children}</Column>
              ) : (
                <PaneScrollView>
                  {!isFrameFixed && header}
                  <View style={!isFlush && styles.content}>{children}</View>
                  {!isFrameFixed && footer}
                </PaneScrollView>
              )}
              {isFrameFixed && footer}
            </Animated.View>
          </KeyboardAvoidingView>
        </Modal>
      </DialogLayer>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  modal: { flex: 1, shadowOpacity: 0 },
  frame: {
    alignItems: "center",
    flex: 1,
    justifyContent: isPhone ? "flex-end" : "center",
    margin: isPhone ? 8 : 24,
  },
  dialog: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: 24,
    borderWidth: 1,
    flexShrink: 1,
    overflow: "hidden",
    width: "100%",
  },
  fullHeight: { flexGrow: 1 },
  header: {
    paddingBottom: 4,
    paddingEnd: 8,
    paddingStart: isPhone ? 16 : 20,
    paddingTop: 12,
  },
  title: { paddingVertical: 6 },
  content: { gap: 16, paddingBottom: 20, paddingHorizontal: isPhone ? 16 : 20 },
  actions: {
    flexDirection: isPhone ? "column-reverse" : "row",
    flexWrap: isPhone ? "nowrap" : "wrap",
    justifyContent: "flex-end",
    padding: isPhone ? 16 : 20,
    paddingTop: 4,
  },
}));
