import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path, type PathProps, Text } from "react-native-svg";

import type { Size } from "@/common/drawing/geometry";

import {
  getLabelFontSize,
  getStrokeWidth,
  type LabelMark,
  layOutLabel,
  type Mark,
  type Tool,
} from "../services/annotation";
import { markColors } from "../styles/mediaColors";

/** A system font, which every SVG renderer has. Android substitutes Roboto. */
const LABEL_FONT = { fontFamily: "Helvetica", fontWeight: "bold" } as const;

export function getShapeProps(
  { tool, color }: { tool: Tool; color: string },
  photo: Size,
): PathProps {
  return {
    stroke: color,
    strokeWidth: getStrokeWidth(photo),
    strokeLinecap: "round",
    strokeLinejoin: "round",
    fill: tool === "rectangle" ? color : "none",
    fillOpacity: 0.14,
  };
}

/** The outline keeps the text readable on any part of the photo. */
function Label({ mark, photo }: { mark: LabelMark; photo: Size }): ReactNode {
  const fontSize = getLabelFontSize(photo);
  const outline =
    mark.color === markColors.black ? markColors.white : markColors.black;
  return layOutLabel(mark, photo).map(({ text, x, y }) => {
    const textProps = { ...LABEL_FONT, x, y, fontSize };
    return (
      <G key={y}>
        <Text
          {...textProps}
          textAnchor="middle"
          stroke={outline}
          strokeWidth={fontSize / 5}
          strokeLinejoin="round"
        >
          {text}
        </Text>
        <Text {...textProps} textAnchor="middle" fill={mark.color}>
          {text}
        </Text>
      </G>
    );
  });
}

interface MarkLayerProps {
  marks: Mark[];
  photo: Size;
  /** The displayed size, in points. */
  size: Size;
  /** Drawn above the marks, in the photo's coordinates. */
  children?: ReactNode;
}

export function MarkLayer({
  marks,
  photo,
  size,
  children,
}: MarkLayerProps): ReactNode {
  return (
    <Svg
      width={size.width}
      height={size.height}
      viewBox={`0 0 ${photo.width} ${photo.height}`}
      style={styles.layer}
    >
      {marks.map((mark, index) =>
        mark.tool === "label" ? (
          <Label key={index} mark={mark} photo={photo} />
        ) : (
          <Path key={index} d={mark.path} {...getShapeProps(mark, photo)} />
        ),
      )}
      {children}
    </Svg>
  );
}

const styles = StyleSheet.create({
  layer: { left: 0, pointerEvents: "none", position: "absolute", top: 0 },
});
