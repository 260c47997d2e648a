import { isAuditOverdue } from "./auditStatus";
import { groupBy } from "./groupBy";
import { normalizeSite } from "./previousAudit";
import type { Score } from "./progress";
import type { Audit, Severity } from "./records";
import { compareStrings } from "./text";

export type Period = "last3Months" | "last12Months" | "thisYear" | "lastYear";

/** Selects audits by start date, system and site. Null selects all. */
export interface InsightFilter {
  period: Period | null;
  systemId: string | null;
  site: string | null;
}

export interface FindingCriteria {
  severity?: Severity;
  clause?: string;
  /** Selects the findings of this question's negative answers. */
  failedQuestionKey?: string;
}

/** An inclusive range of days past the due date. Null has no upper bound. */
export interface DelayRange {
  minDays: number;
  maxDays: number | null;
}

export type InsightSubject =
  | { kind: "audits" }
  | { kind: "scores" }
  | { kind: "findings"; criteria: FindingCriteria }
  | { kind: "overdueActions"; delay?: DelayRange };

export interface Completion {
  total: number;
  /** Completed or closed. */
  finished: number;
  /** Started, and not past its last day. */
  inProgress: number;
  overdue: number;
}

export type ScoredAudit = Pick<Audit, "id" | "title" | "site" | "startDate"> & {
  score: Score;
};

export interface SiteTrend {
  site: string;
  auditCount: number;
  averagePercent: number;
  /** In date order. `month` is `YYYY-MM`. */
  points: { month: string; percent: number }[];
}

/** The number of months from January of year 0 to a `YYYY-MM` month or a day. */
export function toMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

/** Returns the first day of the month, as `YYYY-MM-DD`. */
export function fromMonthIndex(monthIndex: number): string {
  const year = String(Math.floor(monthIndex / 12)).padStart(4, "0");
  const month = String((monthIndex % 12) + 1).padStart(2, "0");
  return `${year}-${month}-01`;
}

/** The last 3 or 12 months are whole calendar months, the current one included. */
function isInPeriod(day: string, period: Period, today: string): boolean {
  const monthsAgo = toMonthIndex(today) - toMonthIndex(day);
  const yearsAgo = Number(today.slice(0, 4)) - Number(day.slice(0, 4));
  switch (period) {
    case "last3Months":
      return monthsAgo >= 0 && monthsAgo < 3;
    case "last12Months":
      return monthsAgo >= 0 && monthsAgo < 12;
    case "thisYear":
      return yearsAgo === 0;
    case "lastYear":
      return yearsAgo === 1;
  }
}

export function filterAudits<
  Item extends Pick<Audit, "startDate" | "systemId" | "site">,
>(
  audits: readonly Item[],
  { period, systemId, site }: InsightFilter,
  today: string,
): Item[] {
  return audits.filter(
    (audit) =>
      (period === null || isInPeriod(audit.startDate, period, today)) &&
      (systemId === null || audit.systemId === systemId) &&
      (site === null || normalizeSite(audit.site) === normalizeSite(site)),
  );
}

export function isAuditFinished({ status }: Pick<Audit, "status">): boolean {
  return status === "completed" || status === "closed";
}

export function calculateCompletion(
  audits: readonly Pick<Audit, "status" | "endDate">[],
  today: string,
): Completion {
  return {
    total: audits.length,
    finished: audits.filter(isAuditFinished).length,
    inProgress: audits.filter(
      (audit) =>
        audit.status === "in_progress" && !isAuditOverdue(audit, today),
    ).length,
    overdue: audits.filter((audit) => isAuditOverdue(audit, today)).length,
  };
}

/** Exceeds the error of a sum of ratios: 0.29 * 100 is 28.999999999999996. */
const PERCENT_EPSILON = 1e-9;

/**
 * A whole percentage, rounded down: 100 only with full marks. Each audit weighs
 * the same, whatever the length of its checklist.
 */
export function calculateAveragePercent(
  audits: readonly { score: Score }[],
): number {
  const ratioSum = audits.reduce(
    (sum, { score }) => sum + score.total / score.max,
    0,
  );
  return Math.floor((ratioSum * 100) / audits.length + PERCENT_EPSILON);
}

/** One monthly trend for each site, the most audited site first. */
export function buildSiteTrends(audits: readonly ScoredAudit[]): SiteTrend[] {
  const getMonth = ({ startDate }: ScoredAudit) => startDate.slice(0, 7);
  const auditsBySite = groupBy(audits, ({ site }) => normalizeSite(site));
  return [...auditsBySite.values()]
    .map((siteAudits) => ({
      site: siteAudits[0].site,
      auditCount: siteAudits.length,
      averagePercent: calculateAveragePercent(siteAudits),
      points: [...groupBy(siteAudits, getMonth).values()]
        .map((monthAudits) => ({
          month: getMonth(monthAudits[0]),
          percent: calculateAveragePercent(monthAudits),
        }))
        .sort((left, right) => compareStrings(left.month, right.month)),
    }))
    .sort((left, right) => right.auditCount - left.auditCount);
}
