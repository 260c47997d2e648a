import { createContext, useCallback, useRef, type ReactNode } from "react";
import {
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedRef,
  type AnimatedRef,
} from "react-native-reanimated";

const FIELD_MARGIN = 16;

/** A text field calls it with its view on focus, and with null on blur. */
export const FocusedFieldContext = createContext<
  ((field: ViewInstance | null) => void) | null
>(null);

interface PaneScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/**
 * A scroll view for use inside a `KeyboardAvoidingView`. It scrolls to the
 * focused field as it shrinks, which iOS does not do. `FormScrollView` cannot:
 * it assumes that the keyboard neither moves nor resizes it.
 */
export function PaneScrollView({
  children,
  contentStyle,
  scrollRef,
}: PaneScrollViewProps): ReactNode {
  const ownScrollRef = useAnimatedRef<Animated.ScrollView>();
  const activeScrollRef = scrollRef ?? ownScrollRef;
  const contentRef = useRef<ViewInstance>(null);
  const fieldRef = useRef<ViewInstance | null>(null);
  const offsetRef = useRef(0);
  const setFocusedField = useCallback((field: ViewInstance | null) => {
    fieldRef.current = field;
  }, []);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    fieldRef.current?.measureLayout(
      contentRef.current,
      (_x, top, _width, height) => {
        const y = top + height + FIELD_MARGIN - viewportHeight;
        if (y <= offsetRef.current) return;
        activeScrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <Animated.ScrollView
      ref={activeScrollRef}
      testID="pane-scroll-view"
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        offsetRef.current = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </Animated.ScrollView>
  );
}
