import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from "react-native-svg";
import { useTranslation } from "react-i18next";

import type { Point } from "@/common/drawing/geometry";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useMeasuredSize } from "@/common/hooks/useMeasuredSize";
import type { ToneName } from "@/common/theme/palettes";
import { useTheme } from "@/common/theme/theme";
import { fonts } from "@/common/theme/tokens";
import {
  fromMonthIndex,
  toMonthIndex,
  type SiteTrend,
} from "@/domain/insights";

import { createTrendScales } from "../../services/trendScales";

const HEIGHT = 200;
const MARGIN = { top: 10, right: 14, bottom: 38, left: 58 };
const AXIS_LABEL_WIDTH = 34;
const MONTH_LABEL_WIDTH = 36;

export interface TrendSeries extends SiteTrend {
  tone: ToneName;
}

/** Control points stay at their point's height, so no curve overshoots. */
function buildCurve(points: Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) return `M${x},${y}`;
      const middleX = (previous.x + x) / 2;
      return `C${middleX},${previous.y} ${middleX},${y} ${x},${y}`;
    })
    .join(" ");
}

interface AxisLabelProps extends Point {
  anchor: "middle" | "end";
  children: string | number;
}

function AxisLabel({ x, y, anchor, children }: AxisLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      transform={`translate(${x} ${y})`}
      textAnchor={anchor}
      fill={colors.mutedText}
      fontFamily={fonts.regular}
      fontSize={11}
    >
      {children}
    </SvgText>
  );
}

function SeriesLine({
  points,
  tone,
  baselineY,
}: {
  points: Point[];
  tone: ToneName;
  baselineY: number;
}): ReactNode {
  const { colors } = useTheme();
  const gradientId = `gradient-${tone}`;
  const color = colors.tones[tone].chart;
  const curve = buildCurve(points);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.16} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${curve} V${baselineY} H${points[0]?.x} Z`}
        fill={`url(#${gradientId})`}
      />
      <Path d={curve} fill="none" stroke={color} strokeWidth={2.5} />
      {points.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={5}
          fill={color}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}

function Plot({
  series,
  width,
}: {
  series: TrendSeries[];
  width: number;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonth } = useFormatter();
  const plotWidth = width - MARGIN.left - MARGIN.right;
  const baselineY = HEIGHT - MARGIN.bottom;
  const { scaleMonth, scalePercent, monthTicks, percentTicks } =
    createTrendScales(
      series,
      Math.max(2, Math.floor(plotWidth / MONTH_LABEL_WIDTH)),
    );
  const getX = (monthIndex: number) =>
    MARGIN.left + scaleMonth(monthIndex) * plotWidth;
  const getY = (percent: number) =>
    MARGIN.top + scalePercent(percent) * (baselineY - MARGIN.top);
  const getYear = (monthIndex = 0) => Math.floor(monthIndex / 12);

  return (
    <Svg width={width} height={HEIGHT} style={styles.plot}>
      {percentTicks.map((percent) => (
        <G key={percent}>
          <Line
            x1={AXIS_LABEL_WIDTH + 8}
            x2={width}
            y1={getY(percent)}
            y2={getY(percent)}
            stroke={colors.border}
            strokeDasharray={[3, 4]}
          />
          <AxisLabel x={AXIS_LABEL_WIDTH} y={getY(percent) + 4} anchor="end">
            {t("percent", { value: percent })}
          </AxisLabel>
        </G>
      ))}
      {monthTicks.map((monthIndex, index) => (
        <G key={monthIndex}>
          <AxisLabel x={getX(monthIndex)} y={baselineY + 20} anchor="middle">
            {formatMonth(fromMonthIndex(monthIndex))}
          </AxisLabel>
          {getYear(monthIndex) !== getYear(monthTicks[index - 1]) && (
            <AxisLabel x={getX(monthIndex)} y={baselineY + 34} anchor="middle">
              {getYear(monthIndex)}
            </AxisLabel>
          )}
        </G>
      ))}
      {series.map(({ site, tone, points }) => (
        <SeriesLine
          key={site}
          tone={tone}
          baselineY={baselineY}
          points={points.map(({ month, percent }) => ({
            x: getX(toMonthIndex(month)),
            y: getY(percent),
          }))}
        />
      ))}
    </Svg>
  );
}

interface TrendChartProps {
  series: TrendSeries[];
  /** The text alternative of the chart. */
  summary: string;
}

export function TrendChart({ series, summary }: TrendChartProps): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={onLayout}
      style={styles.frame}
    >
      {size && size.width > 0 && <Plot series={series} width={size.width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT },
  // Out of the flow, so that its width does not keep the frame from shrinking.
  plot: { position: "absolute" },
});
