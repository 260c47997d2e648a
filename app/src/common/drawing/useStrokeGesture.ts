import { useCallback } from "react";
import { type PanGesture, usePanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  type Point,
  type Size,
  type StrokePoints,
  toCanvasPoint,
} from "./geometry";

interface StrokeOptions {
  canvas: Size;
  /** Display points for each unit of `canvas`. */
  scale: number;
  /** How far a touch moves, in display points, before it draws. */
  minDistance: number;
  /** A worklet that returns the SVG path after one more touch sample. */
  extendPath: (path: string, points: StrokePoints) => string;
  /** `path` is empty if the touch drew nothing. */
  onStrokeEnd: (path: string, start: Point) => void;
}

export interface StrokeGesture {
  gesture: PanGesture;
  /** The stroke in progress. It changes on the UI thread only. */
  livePath: SharedValue<string>;
  /** Erases `livePath`, unless the next stroke has begun. */
  clearFinishedStroke: () => void;
}

export function useStrokeGesture(options: StrokeOptions): StrokeGesture {
  const { canvas, scale, minDistance, extendPath, onStrokeEnd } = options;
  const livePath = useSharedValue("");
  const isDrawing = useSharedValue(false);
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const previous = useSharedValue<Point>({ x: 0, y: 0 });

  function extendStroke(touch: Point): void {
    "worklet";
    const current = toCanvasPoint(touch, scale, canvas);
    const points = { start: start.get(), previous: previous.get(), current };
    livePath.set(extendPath(livePath.get(), points));
    previous.set(current);
  }

  const gesture = usePanGesture({
    testID: "drawing",
    minDistance,
    maxPointers: 1,
    onBegin: (event) => {
      isDrawing.set(true);
      livePath.set("");
      start.set(toCanvasPoint(event, scale, canvas));
      previous.set(start.get());
      if (minDistance === 0) extendStroke(event);
    },
    onActivate: extendStroke,
    onUpdate: extendStroke,
    onFinalize: () => {
      isDrawing.set(false);
      scheduleOnRN(onStrokeEnd, livePath.get(), start.get());
    },
  });

  const clearFinishedStroke = useCallback(() => {
    if (!isDrawing.get()) livePath.set("");
  }, [isDrawing, livePath]);

  return { gesture, livePath, clearFinishedStroke };
}
