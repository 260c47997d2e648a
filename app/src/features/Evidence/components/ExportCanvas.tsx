import { Image } from "expo-image";
import type { ReactNode, Ref } from "react";
import { PixelRatio, StyleSheet, View, type ViewInstance } from "react-native";

import type { Size } from "@/common/drawing/geometry";

import type { Mark } from "../services/annotation";
import { MarkLayer } from "./MarkLayer";

interface ExportCanvasProps {
  uri: string;
  photo: Size;
  marks: Mark[];
  /** Called when the photo is drawn, and the view can be captured. */
  onDisplay: () => void;
  ref: Ref<ViewInstance>;
}

/**
 * The marked photo with one screen pixel for each of its own, so that a capture
 * keeps the photo's resolution. The editor covers it.
 */
export function ExportCanvas({
  uri,
  photo,
  marks,
  onDisplay,
  ref,
}: ExportCanvasProps): ReactNode {
  const size = {
    width: photo.width / PixelRatio.get(),
    height: photo.height / PixelRatio.get(),
  };
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[styles.canvas, size]}
    >
      <Image
        testID="export-photo"
        source={{ uri }}
        cachePolicy="none"
        contentFit="fill"
        onDisplay={onDisplay}
        style={size}
      />
      <MarkLayer marks={marks} photo={photo} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { left: 0, position: "absolute", top: 0 },
});
