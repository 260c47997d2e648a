import type { UseQueryResult } from "@tanstack/react-query";

import { getAnswerMarks } from "@/database/repositories/answerMarks";
import { listAnswers } from "@/database/repositories/answers";
import {
  getAudit,
  listAudits,
  type AuditDetail,
  type AuditSummary,
} from "@/database/repositories/auditQueries";
import { listUnreviewedConflicts } from "@/database/repositories/conflicts";
import { listFindings } from "@/database/repositories/findings";
import { listSignatures } from "@/database/repositories/signatures";
import type { Entity } from "@/database/Transaction";
import type { AnswerMarks } from "@/domain/answers";
import type { Conflict } from "@/domain/conflicts";
import type { ReferencedFinding } from "@/domain/findings";
import type { Answer, Signature } from "@/domain/records";

import { useStoreQuery } from "./useStoreQuery";

/** The entities that decide which checklist an audit shows, and who edits it. */
export const CHECKLIST_ENTITIES: Entity[] = ["audits", "templates", "role"];

const SUMMARY_ENTITIES: Entity[] = [
  ...CHECKLIST_ENTITIES,
  "answers",
  "findings",
  "snapshots",
];

const NO_MARKS: AnswerMarks = new Map();

export function useAudits(): UseQueryResult<AuditSummary[]> {
  return useStoreQuery({
    key: ["audits"],
    entities: SUMMARY_ENTITIES,
    read: listAudits,
  });
}

export function useAudit(auditId: string): UseQueryResult<AuditDetail | null> {
  return useStoreQuery({
    key: ["audit"],
    auditId,
    entities: [...SUMMARY_ENTITIES, "evidence", "media", "hasAllRecords"],
    read: (store) => getAudit(store, auditId),
  });
}

export function useAnswers(auditId: string): UseQueryResult<Answer[]> {
  return useStoreQuery({
    key: ["answers"],
    auditId,
    entities: [...CHECKLIST_ENTITIES, "answers"],
    read: (store) => listAnswers(store, auditId),
  });
}

/** Empty until it is read. Saving a note keeps the same map. */
export function useAnswerMarks(auditId: string): AnswerMarks {
  const { data = NO_MARKS } = useStoreQuery({
    key: ["answerMarks"],
    auditId,
    entities: ["answers"],
    read: (store) => getAnswerMarks(store, auditId),
  });
  return data;
}

export function useFindings(
  auditId: string,
): UseQueryResult<ReferencedFinding[]> {
  return useStoreQuery({
    key: ["findings"],
    auditId,
    entities: [...CHECKLIST_ENTITIES, "findings"],
    read: (store) => listFindings(store, auditId),
  });
}

export function useSignatures(auditId: string): UseQueryResult<Signature[]> {
  return useStoreQuery({
    key: ["signatures"],
    auditId,
    entities: ["signatures"],
    read: (store) => listSignatures(store, auditId),
  });
}

export function useUnreviewedConflicts(
  auditId: string,
): UseQueryResult<Conflict[]> {
  return useStoreQuery({
    key: ["unreviewedConflicts"],
    auditId,
    entities: ["snapshots"],
    read: (store) => listUnreviewedConflicts(store, auditId),
  });
}
