import { matchesSearch } from "@/common/format/matchesSearch";
import type { AuditSummary } from "@/database/repositories/auditQueries";
import type { AuditStatus, ManagementSystem } from "@/domain/records";

export type StatusFilter = AuditStatus | "all";

export type PlanItem =
  /** `system` is null for audits whose system is not on the device. */
  | {
      kind: "system";
      id: string;
      system: ManagementSystem | null;
      auditCount: number;
      /** The older closed audits that are not listed. */
      hiddenCount: number;
    }
  | {
      kind: "audit";
      id: string;
      audit: AuditSummary;
      isFirst: boolean;
      isLast: boolean;
    };

export function searchAudits(
  audits: AuditSummary[],
  search: string,
): AuditSummary[] {
  return audits.filter(({ title, site }) =>
    matchesSearch(`${title} ${site}`, search),
  );
}

export function filterByStatus(
  audits: AuditSummary[],
  filter: StatusFilter,
): AuditSummary[] {
  return filter === "all"
    ? audits
    : audits.filter(({ status }) => status === filter);
}

/**
 * Groups `audits`, which are sorted by date, by management system. Closed
 * audits follow the open ones, latest first and at most `maxClosedCount` to a
 * group, so that past years do not bury today's work.
 */
export function buildPlanItems(
  audits: AuditSummary[],
  systems: ManagementSystem[],
  maxClosedCount: number,
): PlanItem[] {
  const systemIds = new Set(systems.map(({ id }) => id));
  return [...systems, null].flatMap((system): PlanItem[] => {
    const group = audits.filter(({ systemId }) =>
      system ? systemId === system.id : !systemIds.has(systemId),
    );
    if (group.length === 0) return [];
    const listedAudits = [
      ...group.filter(({ status }) => status !== "closed"),
      ...filterByStatus(group, "closed").reverse().slice(0, maxClosedCount),
    ];
    return [
      {
        kind: "system",
        id: system?.id ?? "other",
        system,
        auditCount: group.length,
        hiddenCount: group.length - listedAudits.length,
      },
      ...listedAudits.map((audit, index): PlanItem => ({
        kind: "audit",
        id: audit.id,
        audit,
        isFirst: index === 0,
        isLast: index === listedAudits.length - 1,
      })),
    ];
  });
}
