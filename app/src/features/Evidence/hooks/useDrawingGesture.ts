import { useCallback } from "react";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  buildArrowPath,
  buildRectanglePath,
  extendPenPath,
  getStrokeWidth,
  type Point,
  type Size,
  startPenPath,
  type Tool,
  toPhotoPoint,
} from "../services/annotation";

const MIN_STROKE_DISTANCE = 3;

interface DrawingOptions {
  tool: Tool;
  photo: Size;
  /** Display points for each pixel of the photo. */
  scale: number;
  onStrokeEnd: (path: string) => void;
  onPlaceLabel: (position: Point) => void;
}

interface Drawing {
  gesture: PanGesture;
  /** The stroke in progress. It changes on the UI thread only. */
  livePath: SharedValue<string>;
  /** Erases `livePath`, unless the next stroke has begun. */
  clearFinishedStroke: () => void;
}

export function useDrawingGesture(options: DrawingOptions): Drawing {
  const { tool, photo, scale, onStrokeEnd, onPlaceLabel } = options;
  const strokeWidth = getStrokeWidth(photo);
  const livePath = useSharedValue("");
  const isDrawing = useSharedValue(false);
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const previous = useSharedValue<Point>({ x: 0, y: 0 });

  function extendStroke(touch: Point): void {
    "worklet";
    const point = toPhotoPoint(touch, scale, photo);
    if (tool === "pen") {
      const path = livePath.get() || startPenPath(start.get());
      livePath.set(extendPenPath(path, previous.get(), point));
    } else if (tool === "arrow") {
      livePath.set(buildArrowPath(start.get(), point, strokeWidth));
    } else if (tool === "rectangle") {
      livePath.set(buildRectanglePath(start.get(), point));
    }
    previous.set(point);
  }

  const gesture = usePanGesture({
    testID: "drawing",
    minDistance: MIN_STROKE_DISTANCE,
    maxPointers: 1,
    onBegin: (event) => {
      isDrawing.set(true);
      livePath.set("");
      start.set(toPhotoPoint(event, scale, photo));
      previous.set(start.get());
    },
    onActivate: extendStroke,
    onUpdate: extendStroke,
    onFinalize: () => {
      isDrawing.set(false);
      if (tool === "label") scheduleOnRN(onPlaceLabel, start.get());
      else if (livePath.get()) scheduleOnRN(onStrokeEnd, livePath.get());
    },
  });

  const clearFinishedStroke = useCallback(() => {
    if (!isDrawing.get()) livePath.set("");
  }, [isDrawing, livePath]);

  return { gesture, livePath, clearFinishedStroke };
}
