import type { ReactNode } from "react";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMeasuredSize } from "@/common/hooks/useMeasuredSize";

/** Room for a field's padding and its error, below the caret. */
const CARET_CLEARANCE = 40;

interface FormScrollViewProps extends Pick<
  ScrollViewProps,
  "children" | "contentContainerStyle"
> {
  /** Moves up with the keyboard. It must end at the bottom safe area. */
  footer?: ReactNode;
  /** A new value scrolls to the top and mounts `children` anew. */
  contentKey?: string;
}

/**
 * Keeps the caret and `footer` above the keyboard. It insets its content by the
 * keyboard's height, so it must not be inside a `KeyboardAvoidingView`.
 */
export function FormScrollView({
  footer,
  contentKey,
  ...scrollProps
}: FormScrollViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerSize, handleFooterLayout] = useMeasuredSize();
  const footerHeight = footer ? (footerSize?.height ?? 0) : 0;
  return (
    <View style={styles.fill}>
      <KeyboardAwareScrollView
        key={contentKey}
        {...scrollProps}
        testID="form-scroll-view"
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      />
      {footer && (
        <KeyboardStickyView
          testID="form-footer"
          offset={{ opened: insets.bottom }}
          onLayout={handleFooterLayout}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
