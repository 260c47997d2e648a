import type { Audit } from "./records";
import { compareStrings } from "./text";

type AuditIdentity = Pick<Audit, "id" | "templateId" | "site" | "startDate">;

/** Two spellings of one site have the same normalized form. */
export function normalizeSite(site: string): string {
  return site.trim().toLowerCase();
}

/** The distinct sites of `audits`, which are sorted by date, latest first. */
export function listSites(audits: Pick<Audit, "site">[]): string[] {
  const sites = new Map(
    [...audits].reverse().map(({ site }) => [normalizeSite(site), site]),
  );
  return [...sites.values()];
}

/** The last closed audit of the same site and template, up to its start. */
export function findPreviousAuditId(
  audit: AuditIdentity,
  candidates: readonly (AuditIdentity & Pick<Audit, "closedAt">)[],
): string | null {
  const site = normalizeSite(audit.site);
  const [latest] = candidates
    .filter(
      (candidate) =>
        candidate.id !== audit.id &&
        candidate.closedAt !== null &&
        candidate.templateId === audit.templateId &&
        candidate.startDate <= audit.startDate &&
        normalizeSite(candidate.site) === site,
    )
    .sort(
      (left, right) =>
        compareStrings(right.startDate, left.startDate) ||
        compareStrings(right.closedAt ?? "", left.closedAt ?? "") ||
        compareStrings(right.id, left.id),
    );
  return latest?.id ?? null;
}
