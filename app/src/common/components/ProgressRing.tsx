import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "@/common/theme/theme";

import type { ChartSegment } from "./ProgressBar";

interface ProgressRingProps {
  segments: ChartSegment[];
  total: number;
  size?: number;
  /** Rendered in the center. */
  children?: ReactNode;
}

const SEGMENT_GAP = 2;

export function ProgressRing({
  segments,
  total,
  size = 168,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = size * 0.105;
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: "none",
  };
  const arcs = segments.filter(({ value }) => value > 0);
  const gap = arcs.length > 1 ? SEGMENT_GAP : 0;
  const getArcLength = (parts: ChartSegment[]): number =>
    (parts.reduce((sum, { value }) => sum + value, 0) / total) * circumference;

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.chart}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.inset} />
          {arcs.map((arc, index) => (
            <Circle
              key={arc.tone}
              {...circle}
              stroke={colors.tones[arc.tone].chart}
              strokeDasharray={[
                Math.max(getArcLength([arc]) - gap, 1),
                circumference,
              ]}
              strokeDashoffset={-getArcLength(arcs.slice(0, index))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  chart: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
