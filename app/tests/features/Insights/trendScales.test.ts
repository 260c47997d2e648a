import { toMonthIndex } from "@/domain/insights";
import { createTrendScales } from "@/features/Insights/services/trendScales";

function createScales(points: { month: string; percent: number }[]) {
  const trend = { site: "", auditCount: 1, averagePercent: 0, points };
  return createTrendScales([trend], 6);
}

test.each([0, 19, 20, 60, 81, 100])(
  "a single point of %i percent is inside the plot",
  (percent) => {
    const { scaleMonth, scalePercent } = createScales([
      { month: "2027-01", percent },
    ]);

    expect(scaleMonth(toMonthIndex("2027-01"))).toBe(1);
    expect(scalePercent(percent)).toBeGreaterThanOrEqual(0);
    expect(scalePercent(percent)).toBeLessThanOrEqual(1);
  },
);

test("a long period has no more month labels than fit", () => {
  const { monthTicks } = createScales([
    { month: "2020-01", percent: 80 },
    { month: "2027-01", percent: 90 },
  ]);

  expect(monthTicks).toHaveLength(6);
});
