import {
  buildSiteTrends,
  calculateAveragePercent,
  calculateCompletion,
  filterAudits,
} from "@/domain/insights";

const TODAY = "2027-02-10";
const NO_FILTER = { period: null, systemId: null, site: null };

test.each([
  ["last3Months", ["2026-12-01", "2027-02-28"]],
  ["last12Months", ["2026-03-01", "2026-11-30", "2026-12-01", "2027-02-28"]],
  ["thisYear", ["2027-02-28", "2027-03-01"]],
  ["lastYear", ["2026-02-28", "2026-03-01", "2026-11-30", "2026-12-01"]],
] as const)("the period %s covers whole months", (period, expected) => {
  const audits = [
    "2025-12-31",
    "2026-02-28",
    "2026-03-01",
    "2026-11-30",
    "2026-12-01",
    "2027-02-28",
    "2027-03-01",
  ].map((startDate) => ({ startDate, systemId: "", site: "" }));

  const actual = filterAudits(audits, { ...NO_FILTER, period }, TODAY);

  expect(actual.map(({ startDate }) => startDate)).toEqual(expected);
});

test("the site filter ignores letter case, outside ASCII too", () => {
  const audits = ["ÁVILA", "ávila ", "Avila"].map((site) => ({
    site,
    startDate: TODAY,
    systemId: "",
  }));

  expect(filterAudits(audits, { ...NO_FILTER, site: "Ávila" }, TODAY)).toEqual(
    audits.slice(0, 2),
  );
});

test("completion counts each audit in one state", () => {
  const completion = calculateCompletion(
    [
      { status: "closed", endDate: "2027-01-01" },
      { status: "completed", endDate: "2027-01-01" },
      { status: "in_progress", endDate: "2027-02-09" },
      { status: "in_progress", endDate: TODAY },
      { status: "planned", endDate: TODAY },
    ],
    TODAY,
  );

  expect(completion).toEqual({
    total: 5,
    finished: 2,
    inProgress: 1,
    overdue: 1,
  });
});

test("a site's trend averages the audits of each month with equal weight", () => {
  const buildScored = (
    site: string,
    startDate: string,
    total: number,
    max: number,
  ) => ({
    id: startDate,
    title: "",
    site,
    startDate,
    score: { total, max },
  });

  const trends = buildSiteTrends([
    buildScored("North plant", "2027-02-01", 9, 10),
    buildScored("north plant", "2027-01-20", 10, 10),
    buildScored("North plant", "2027-01-05", 50, 100),
  ]);

  expect(trends).toEqual([
    {
      site: "North plant",
      auditCount: 3,
      averagePercent: 80,
      points: [
        { month: "2027-01", percent: 75 },
        { month: "2027-02", percent: 90 },
      ],
    },
  ]);
});

test("an average is rounded down, so 100 means full marks", () => {
  expect(calculateAveragePercent([{ score: { total: 344, max: 345 } }])).toBe(
    99,
  );
});

test("floating-point error does not lower a whole percentage", () => {
  const totals = Array.from({ length: 101 }, (_, total) => total);

  const percentages = totals.map((total) =>
    calculateAveragePercent(
      Array.from({ length: 7 }, () => ({ score: { total, max: 100 } })),
    ),
  );

  expect(percentages).toEqual(totals);
});
