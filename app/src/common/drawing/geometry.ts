export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The last two touch samples of a stroke, and its first. */
export interface StrokePoints {
  start: Point;
  previous: Point;
  current: Point;
}

/** The largest size with the proportions of `content` inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / content.width,
    bounds.height / content.height,
  );
  return { width: content.width * scale, height: content.height * scale };
}

/** Converts a touch on `canvas`, displayed at `scale`, to a point in it. */
export function toCanvasPoint(
  touch: Point,
  scale: number,
  canvas: Size,
): Point {
  "worklet";
  return {
    x: Math.round(Math.min(Math.max(touch.x / scale, 0), canvas.width)),
    y: Math.round(Math.min(Math.max(touch.y / scale, 0), canvas.height)),
  };
}

/** Curves to the midpoint, which smooths the corners between touch samples. */
export function extendPenPath(
  path: string,
  { start, previous, current }: StrokePoints,
): string {
  "worklet";
  const startedPath = path || `M${start.x} ${start.y}`;
  const midpoint = `${(previous.x + current.x) / 2} ${(previous.y + current.y) / 2}`;
  return `${startedPath}Q${previous.x} ${previous.y} ${midpoint}`;
}
