import { countDays } from "@/common/format/calendarDate";
import type { LocalStore } from "@/database/LocalStore";
import {
  listOpenActions,
  type ActionItem,
} from "@/database/repositories/actions";
import {
  listAudits,
  type AuditSummary,
} from "@/database/repositories/auditQueries";
import {
  countFindingsByClause,
  listInsightFindings,
  listRepeatedFailures,
  listScoredAudits,
  type ClauseCount,
  type InsightFinding,
  type RepeatedFailure,
} from "@/database/repositories/insights";
import { isActionOverdue } from "@/domain/actions";
import {
  filterAudits,
  isAuditFinished,
  type DelayRange,
  type InsightFilter,
  type InsightSubject,
  type ScoredAudit,
} from "@/domain/insights";
import { listSites } from "@/domain/previousAudit";

const MAX_REPEATED_FAILURES = 5;

export interface Insights {
  /** The filter and the day that the other fields were computed for. */
  filter: InsightFilter;
  today: string;
  /** Every site of the company, whatever the filter. */
  sites: string[];
  audits: AuditSummary[];
  scoredAudits: ScoredAudit[];
  clauseCounts: ClauseCount[];
  repeatedFailures: RepeatedFailure[];
  overdueActions: ActionItem[];
}

export type InsightItem =
  | ({ kind: "audit" } & AuditSummary)
  | ({ kind: "score" } & ScoredAudit)
  | ({ kind: "finding" } & InsightFinding)
  | ({ kind: "action" } & ActionItem);

function getIds(audits: AuditSummary[]): string[] {
  return audits.map(({ id }) => id);
}

/** An unfinished audit's score would count its open questions as 0. */
function listFinishedScores(
  store: LocalStore,
  audits: AuditSummary[],
): Promise<ScoredAudit[]> {
  return listScoredAudits(store, getIds(audits.filter(isAuditFinished)));
}

async function listOverdueActions(
  store: LocalStore,
  audits: AuditSummary[],
  today: string,
): Promise<ActionItem[]> {
  const actions = await listOpenActions(store, getIds(audits));
  return actions.filter((action) => isActionOverdue(action, today));
}

export function filterByDelay(
  actions: ActionItem[],
  { minDays, maxDays }: DelayRange,
  today: string,
): ActionItem[] {
  return actions.filter(({ dueDate }) => {
    const daysLate = countDays(dueDate, today);
    return daysLate >= minDays && daysLate <= (maxDays ?? Infinity);
  });
}

export async function loadInsights(
  store: LocalStore,
  filter: InsightFilter,
  today: string,
): Promise<Insights> {
  const allAudits = await listAudits(store);
  const audits = filterAudits(allAudits, filter, today);
  const auditIds = getIds(audits);
  return {
    filter,
    today,
    sites: listSites(allAudits).sort((left, right) =>
      left.localeCompare(right),
    ),
    audits,
    scoredAudits: await listFinishedScores(store, audits),
    clauseCounts: await countFindingsByClause(store, auditIds),
    repeatedFailures: await listRepeatedFailures(
      store,
      auditIds,
      MAX_REPEATED_FAILURES,
    ),
    overdueActions: await listOverdueActions(store, audits, today),
  };
}

/** The records that one figure of `loadInsights` counts. */
export async function loadInsightItems(
  store: LocalStore,
  { filter, subject }: { filter: InsightFilter; subject: InsightSubject },
  today: string,
): Promise<InsightItem[]> {
  const audits = filterAudits(await listAudits(store), filter, today);
  switch (subject.kind) {
    case "audits":
      return audits.reverse().map((audit) => ({ ...audit, kind: "audit" }));
    case "scores": {
      const scores = await listFinishedScores(store, audits);
      return scores.map((score) => ({ ...score, kind: "score" }));
    }
    case "findings": {
      const { criteria } = subject;
      const findings = await listInsightFindings(
        store,
        getIds(audits),
        criteria,
      );
      return findings.map((finding) => ({ ...finding, kind: "finding" }));
    }
    case "overdueActions": {
      const { delay } = subject;
      const overdue = await listOverdueActions(store, audits, today);
      const actions = delay ? filterByDelay(overdue, delay, today) : overdue;
      return actions.map((action) => ({ ...action, kind: "action" }));
    }
  }
}
