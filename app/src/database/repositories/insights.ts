// Aggregates over many audits. They run in SQL, so no answer reaches JavaScript.
import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  max,
  ne,
  not,
  or,
  sql,
} from "drizzle-orm";

import type { FindingCriteria, ScoredAudit } from "@/domain/insights";
import type { Audit, Finding, Severity } from "@/domain/records";

import type { LocalStore } from "../LocalStore";
import { answers, audits, findings, templates } from "../schema/records";
import { isIn, type Transaction } from "../Transaction";

export type SeverityCounts = Record<Severity, number>;

/** Clause numbers belong to a standard, so each system has its own. */
export interface ClauseCount extends SeverityCounts {
  systemId: string;
  /** Empty for general findings and for questions without a clause. */
  clause: string;
  total: number;
}

export interface RepeatedFailure {
  questionKey: string;
  /** As worded in the latest audit that failed it. */
  questionText: string;
  clause: string;
  auditCount: number;
}

export interface InsightFinding extends Pick<
  Finding,
  "id" | "auditId" | "questionId" | "severity" | "description"
> {
  clause: string;
  audit: Pick<Audit, "title" | "site" | "startDate">;
}

/** A table of the questions of the template versions that the audits use. */
function defineQuestions({ db }: Transaction, auditIds: readonly string[]) {
  const readField = <Value>(name: string) =>
    sql<Value>`question.value ->> ${name}`.as(`question_${name}`);
  const versionIds = db
    .select({ versionId: audits.templateVersionId })
    .from(audits)
    .where(isIn(audits.id, auditIds));
  // DISTINCT makes SQLite materialize it, and so parse each version only once.
  const questions = db.$with("questions").as(
    db
      .selectDistinct({
        versionId: templates.versionId,
        // Without the cast, SQLite cannot index this column for the join.
        id: sql<string>`cast(question.value ->> 'id' as text)`.as(
          "question_id",
        ),
        key: readField<string>("key"),
        clause: readField<string>("clause"),
        text: readField<string>("text"),
        scorable: readField<number>("scorable"),
        maxScore: readField<number>("maxScore"),
      })
      .from(templates)
      .crossJoin(sql`jsonb_each(${templates.sections}) as section`)
      .crossJoin(sql`jsonb_each(section.value, '$.questions') as question`)
      .where(inArray(templates.versionId, versionIds)),
  );
  return {
    questions,
    isOfAudit: eq(questions.versionId, audits.templateVersionId),
  };
}

/** A table of the audits' live findings, each with its question and result. */
function defineFindings(tx: Transaction, auditIds: readonly string[]) {
  const { questions, isOfAudit } = defineQuestions(tx, auditIds);
  return tx.db.$with("auditFindings").as(
    tx.db
      .with(questions)
      .select({
        id: findings.id,
        auditId: findings.auditId,
        questionId: findings.questionId,
        severity: findings.severity,
        description: findings.description,
        systemId: audits.systemId,
        title: audits.title,
        site: audits.site,
        startDate: audits.startDate,
        result: answers.result,
        questionKey: questions.key,
        questionText: questions.text,
        clause: sql<string>`coalesce(${questions.clause}, '')`.as("clause"),
      })
      .from(findings)
      .innerJoin(audits, eq(audits.id, findings.auditId))
      .leftJoin(
        questions,
        and(isOfAudit, eq(questions.id, findings.questionId)),
      )
      .leftJoin(
        answers,
        and(
          eq(answers.auditId, findings.auditId),
          eq(answers.questionId, findings.questionId),
        ),
      )
      .where(and(isIn(audits.id, auditIds), not(findings.deleted))),
  );
}

/**
 * The scores that `calculateStatistics` gives, latest audit first. An audit
 * without an applicable scorable question is left out.
 */
export function listScoredAudits(
  store: LocalStore,
  auditIds: readonly string[],
): Promise<ScoredAudit[]> {
  return store.read((tx) => {
    const { questions, isOfAudit } = defineQuestions(tx, auditIds);
    const { id, title, site, startDate } = audits;
    const score = {
      total: sql<number>`coalesce(sum(${answers.score}), 0)`,
      max: sql<number>`sum(${questions.maxScore})`,
    };
    return tx.db
      .with(questions)
      .select({ id, title, site, startDate, score })
      .from(audits)
      .innerJoin(questions, and(isOfAudit, eq(questions.scorable, 1)))
      .leftJoin(
        answers,
        and(eq(answers.auditId, id), eq(answers.questionId, questions.id)),
      )
      .where(
        and(
          isIn(audits.id, auditIds),
          or(isNull(answers.result), ne(answers.result, "na")),
        ),
      )
      .groupBy(id)
      .orderBy(desc(startDate), desc(id));
  });
}

/** The clause with the most findings comes first, then the most severe. */
export function countFindingsByClause(
  store: LocalStore,
  auditIds: readonly string[],
): Promise<ClauseCount[]> {
  return store.read((tx) => {
    const table = defineFindings(tx, auditIds);
    const countSeverity = (severity: Severity) =>
      sql<number>`sum(${eq(table.severity, severity)})`;
    return tx.db
      .with(table)
      .select({
        systemId: table.systemId,
        clause: table.clause,
        total: count(),
        major: countSeverity("major"),
        minor: countSeverity("minor"),
        observation: countSeverity("observation"),
      })
      .from(table)
      .groupBy(({ systemId, clause }) => [systemId, clause])
      .orderBy(({ total, major, minor, clause }) => [
        desc(total),
        desc(major),
        desc(minor),
        clause,
      ]);
  });
}

/** The questions that were negative in several audits, most often first. */
export function listRepeatedFailures(
  store: LocalStore,
  auditIds: readonly string[],
  limit: number,
): Promise<RepeatedFailure[]> {
  return store.read((tx) => {
    const table = defineFindings(tx, auditIds);
    return tx.db
      .with(table)
      .select({
        questionKey: table.questionKey,
        questionText: table.questionText,
        clause: table.clause,
        auditCount: countDistinct(table.auditId),
        // SQLite takes the ungrouped columns from the row of this maximum.
        latestDate: max(table.startDate),
      })
      .from(table)
      .where(eq(table.result, "negative"))
      .groupBy(({ questionKey }) => questionKey)
      .having(({ auditCount }) => gt(auditCount, 1))
      .orderBy(({ auditCount, latestDate }) => [
        desc(auditCount),
        desc(latestDate),
      ])
      .limit(limit);
  });
}

/** The findings behind one figure, latest audit first. */
export function listInsightFindings(
  store: LocalStore,
  auditIds: readonly string[],
  { severity, clause, failedQuestionKey }: FindingCriteria,
): Promise<InsightFinding[]> {
  return store.read((tx) => {
    const table = defineFindings(tx, auditIds);
    const { title, site, startDate } = table;
    return tx.db
      .with(table)
      .select({
        id: table.id,
        auditId: table.auditId,
        questionId: table.questionId,
        severity: table.severity,
        description: table.description,
        clause: table.clause,
        audit: { title, site, startDate },
      })
      .from(table)
      .where(
        and(
          severity && eq(table.severity, severity),
          clause ? eq(table.clause, clause) : undefined,
          failedQuestionKey
            ? and(
                eq(table.questionKey, failedQuestionKey),
                eq(table.result, "negative"),
              )
            : undefined,
        ),
      )
      .orderBy(desc(startDate), table.id);
  });
}
