import type { Point, Size } from "@/common/drawing/geometry";
import type { Evidence } from "@/domain/records";

export type ShapeTool = "pen" | "arrow" | "rectangle";
export type Tool = ShapeTool | "label";

export interface ShapeMark {
  tool: ShapeTool;
  color: string;
  path: string;
}

export interface LabelMark {
  tool: "label";
  color: string;
  position: Point;
  text: string;
}

/** Every coordinate and length is in pixels of the photo. */
export type Mark = ShapeMark | LabelMark;

export const MAX_LABEL_LENGTH = 60;

const ARROW_HEAD_ANGLE = Math.PI / 6;
const ARROW_HEAD_STROKE_WIDTHS = 5;

/** Marks scale with the photo, so they look the same at any resolution. */
export function getStrokeWidth({ width, height }: Size): number {
  return Math.max(width, height) / 160;
}

export function getLabelFontSize({ width, height }: Size): number {
  return Math.max(width, height) / 32;
}

export function buildRectanglePath(start: Point, end: Point): string {
  "worklet";
  return `M${start.x} ${start.y}H${end.x}V${end.y}H${start.x}Z`;
}

export function buildArrowPath(
  start: Point,
  end: Point,
  strokeWidth: number,
): string {
  "worklet";
  const direction = Math.atan2(end.y - start.y, end.x - start.x);
  const length = strokeWidth * ARROW_HEAD_STROKE_WIDTHS;
  const [left, right] = [-ARROW_HEAD_ANGLE, ARROW_HEAD_ANGLE].map((angle) => {
    const x = Math.round(end.x - length * Math.cos(direction + angle));
    const y = Math.round(end.y - length * Math.sin(direction + angle));
    return `${x} ${y}`;
  });
  const tip = `${end.x} ${end.y}`;
  return `M${start.x} ${start.y}L${tip}M${left}L${tip}L${right}`;
}

/** A generous average, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH_EM = 0.64;
const LINE_HEIGHT_EM = 1.25;

function wrapText(text: string, maxLineLength: number): string[] {
  const linePattern = new RegExp(
    `\\S.{0,${maxLineLength - 1}}(?=\\s|$)|\\S{1,${maxLineLength}}`,
    "gu",
  );
  return text.match(linePattern) ?? [];
}

/**
 * Wraps a label and moves it inside the photo. Returns each line with the
 * centre of its baseline.
 */
export function layOutLabel(
  { text, position }: LabelMark,
  photo: Size,
): (Point & { text: string })[] {
  const fontSize = getLabelFontSize(photo);
  const characterWidth = fontSize * CHARACTER_WIDTH_EM;
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const maxLineLength = Math.max(Math.floor(photo.width / characterWidth), 1);
  const lines = wrapText(text, maxLineLength);
  const halfWidth =
    (Math.max(...lines.map((line) => line.length)) * characterWidth) / 2;
  const height = lines.length * lineHeight;
  const x = Math.min(Math.max(position.x, halfWidth), photo.width - halfWidth);
  const top = Math.max(
    Math.min(position.y - height / 2, photo.height - height),
    0,
  );
  return lines.map((line, index) => ({
    text: line,
    x,
    y: top + index * lineHeight + fontSize,
  }));
}

/** The API allows a photo without dimensions, which is then shown as 4:3. */
export function getPhotoSize({ file }: Evidence): Size {
  return { width: file?.width ?? 2048, height: file?.height ?? 1536 };
}
