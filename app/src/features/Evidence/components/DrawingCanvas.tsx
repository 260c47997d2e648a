import { Image } from "expo-image";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";

import type { Point, Size } from "@/common/drawing/geometry";

import { useDrawingGesture } from "../hooks/useDrawingGesture";
import type { Mark, Tool } from "../services/annotation";
import { getShapeProps, MarkLayer } from "./MarkLayer";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface DrawingCanvasProps {
  uri: string;
  photo: Size;
  /** The displayed size, in points. */
  size: Size;
  marks: Mark[];
  tool: Tool;
  color: string;
  onAddMark: (mark: Mark) => void;
  onPlaceLabel: (position: Point) => void;
}

export function DrawingCanvas(props: DrawingCanvasProps): ReactNode {
  const { uri, photo, size, marks, tool, color, onAddMark } = props;
  const { t } = useTranslation("evidence");
  const { gesture, livePath, clearFinishedStroke } = useDrawingGesture({
    tool,
    photo,
    scale: size.width / photo.width,
    onPlaceLabel: props.onPlaceLabel,
    onStrokeEnd(path) {
      if (tool !== "label") onAddMark({ tool, color, path });
    },
  });
  // The finished stroke stays visible until React has drawn it as a mark.
  useEffect(clearFinishedStroke, [marks, clearFinishedStroke]);
  const animatedProps = useAnimatedProps(() => ({
    d: livePath.get() || "M0 0",
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("editor.canvas")}
        collapsable={false}
        style={size}
      >
        <View aria-hidden style={styles.photo}>
          <Image source={{ uri }} cachePolicy="none" style={size} />
        </View>
        <MarkLayer marks={marks} photo={photo} size={size}>
          <AnimatedPath
            animatedProps={animatedProps}
            {...getShapeProps({ tool, color }, photo)}
          />
        </MarkLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ photo: { pointerEvents: "none" } });
