import { toMonthIndex, type SiteTrend } from "@/domain/insights";

const MIN_MONTH_SPAN = 2;
const PERCENT_TICK_COUNT = 5;

interface TrendScales {
  /** From 0 at the left edge to 1 at the right. */
  scaleMonth: (monthIndex: number) => number;
  /** From 0 at the top, which is 100%, to 1 at the bottom. */
  scalePercent: (percent: number) => number;
  monthTicks: number[];
  percentTicks: number[];
}

/** `trends` must hold at least one point. */
export function createTrendScales(
  trends: readonly SiteTrend[],
  maxMonthTickCount: number,
): TrendScales {
  const points = trends.flatMap((trend) => trend.points);
  const months = points.map(({ month }) => toMonthIndex(month));
  const lastMonth = Math.max(...months);
  const monthSpan = Math.max(lastMonth - Math.min(...months), MIN_MONTH_SPAN);
  const monthStep = Math.ceil((monthSpan + 1) / maxMonthTickCount);

  const lowestPercent = Math.min(...points.map(({ percent }) => percent));
  const intervalCount = PERCENT_TICK_COUNT - 1;
  const percentStep =
    [5, 10, 20].find((step) => 100 - step * intervalCount < lowestPercent) ??
    25;

  return {
    scaleMonth: (monthIndex) => 1 - (lastMonth - monthIndex) / monthSpan,
    scalePercent: (percent) => (100 - percent) / (percentStep * intervalCount),
    monthTicks: Array.from(
      { length: Math.floor(monthSpan / monthStep) + 1 },
      (_, index) => lastMonth - index * monthStep,
    ).reverse(),
    percentTicks: Array.from(
      { length: PERCENT_TICK_COUNT },
      (_, index) => 100 - index * percentStep,
    ),
  };
}
