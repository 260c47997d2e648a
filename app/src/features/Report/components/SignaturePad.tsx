import { type ReactNode, type Ref, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
} from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { Field } from "@/common/components/Field";
import { Text } from "@/common/components/Text";
import { extendPenPath, fitSize } from "@/common/drawing/geometry";
import { useStrokeGesture } from "@/common/drawing/useStrokeGesture";
import { useMeasuredSize } from "@/common/hooks/useMeasuredSize";
import { lightPalette } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Strokes are stored in these units, so they survive a change of size. */
const CANVAS = { width: 2200, height: 1000 };
const MAX_HEIGHT = 340;
const MAX_WINDOW_HEIGHT_FRACTION = 0.5;
const INK = {
  fill: "none",
  stroke: lightPalette.text,
  strokeWidth: 11,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

interface SignaturePadProps {
  /** SVG paths in the units of `CANVAS`. */
  strokes: string[];
  onAddStroke: (stroke: string) => void;
  error: string | undefined;
  /** Receives the view that holds the ink alone, without the guide line. */
  inkRef: Ref<ViewInstance>;
}

export function SignaturePad({
  strokes,
  onAddStroke,
  error,
  inkRef,
}: SignaturePadProps): ReactNode {
  const { t } = useTranslation("report");
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const [bounds, handleLayout] = useMeasuredSize();
  const size = fitSize(CANVAS, {
    width: bounds?.width ?? window.width,
    height: Math.min(MAX_HEIGHT, window.height * MAX_WINDOW_HEIGHT_FRACTION),
  });
  const { gesture, livePath, clearFinishedStroke } = useStrokeGesture({
    canvas: CANVAS,
    scale: size.width / CANVAS.width,
    // A tap leaves a dot, and the page never scrolls from the pad.
    minDistance: 0,
    extendPath: extendPenPath,
    onStrokeEnd(path) {
      if (path !== "") onAddStroke(path);
    },
  });
  useEffect(clearFinishedStroke, [strokes, clearFinishedStroke]);
  const animatedProps = useAnimatedProps(() => ({
    d: livePath.get() || "M0 0",
  }));
  const borderColor = error ? colors.tones.negative.text : colors.mutedText;

  return (
    <Field label={t("signing.title")} error={error}>
      <View onLayout={handleLayout} style={styles.frame}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t("signing.pad")}
            collapsable={false}
            style={[styles.pad, size]}
          >
            <View ref={inkRef} collapsable={false} style={styles.paper}>
              <Svg {...size} viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
                {strokes.map((stroke, index) => (
                  <Path key={index} d={stroke} {...INK} />
                ))}
                <AnimatedPath animatedProps={animatedProps} {...INK} />
              </Svg>
            </View>
            <View style={styles.guide}>
              <Text
                variant="caption"
                maxFontSizeMultiplier={1.3}
                style={styles.hint}
              >
                {t("signing.padHint")}
              </Text>
            </View>
            <View
              style={[StyleSheet.absoluteFill, styles.border, { borderColor }]}
            />
          </View>
        </GestureDetector>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", overflow: "hidden" },
  pad: { borderRadius: radii.field, overflow: "hidden", userSelect: "none" },
  paper: { backgroundColor: lightPalette.surface, pointerEvents: "none" },
  guide: {
    borderTopColor: lightPalette.tones.neutral.chart,
    borderTopWidth: 1,
    left: "6%",
    paddingTop: 4,
    pointerEvents: "none",
    position: "absolute",
    right: "6%",
    top: "76%",
  },
  hint: { color: lightPalette.mutedText },
  border: { borderRadius: radii.field, borderWidth: 1, pointerEvents: "none" },
});
