import {
  extendPenPath,
  type Point,
  type Size,
  type StrokePoints,
} from "@/common/drawing/geometry";
import {
  type StrokeGesture,
  useStrokeGesture,
} from "@/common/drawing/useStrokeGesture";

import {
  buildArrowPath,
  buildRectanglePath,
  getStrokeWidth,
  type Tool,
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

export function useDrawingGesture(options: DrawingOptions): StrokeGesture {
  const { tool, photo, scale, onStrokeEnd, onPlaceLabel } = options;
  const strokeWidth = getStrokeWidth(photo);

  function extendPath(path: string, points: StrokePoints): string {
    "worklet";
    const { start, current } = points;
    switch (tool) {
      case "pen":
        return extendPenPath(path, points);
      case "arrow":
        return buildArrowPath(start, current, strokeWidth);
      case "rectangle":
        return buildRectanglePath(start, current);
      case "label":
        return "";
    }
  }

  return useStrokeGesture({
    canvas: photo,
    scale,
    minDistance: MIN_STROKE_DISTANCE,
    extendPath,
    onStrokeEnd(path, start) {
      if (tool === "label") onPlaceLabel(start);
      else if (path !== "") onStrokeEnd(path);
    },
  });
}
