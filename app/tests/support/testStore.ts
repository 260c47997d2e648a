import { v7 as createId } from "uuid";

import {
  type LocalStore,
  type LocalStoreOptions,
  openLocalStore,
} from "@/database/LocalStore";
import { storeServerRecords } from "@/database/replica/rebase";
import type {
  Audit,
  ChecklistTemplate,
  ManagementSystem,
  Question,
  Records,
} from "@/domain/records";

import { openNodeSqlConnection } from "./nodeSqlConnection";
import {
  buildAudit,
  buildMember,
  buildQuestions,
  buildSystem,
  buildTemplate,
  COLLEAGUE_ID,
  COMPANY_ID,
  TIMESTAMP,
  USER_ID,
} from "./recordBuilders";

export interface SeededAudit {
  system: ManagementSystem;
  template: ChecklistTemplate;
  audit: Audit;
  auditId: string;
  /** Throws for an index outside the checklist. */
  getQuestionId: (index: number) => string;
}

/** An in-memory store of a planner, unless `options` say otherwise. */
export function openTestStore(
  options: Partial<LocalStoreOptions> = {},
): Promise<LocalStore> {
  return openLocalStore({
    userId: USER_ID,
    companyId: COMPANY_ID,
    role: "planner",
    now: Date.now,
    createId,
    ...options,
    connection: options.connection ?? openNodeSqlConnection(),
  });
}

/** Stores `records` as a pull would. */
export function seedRecords(
  store: LocalStore,
  records: Partial<Records>,
): Promise<void> {
  return store.write((tx) => storeServerRecords(tx, records));
}

/** Seeds an audit of the store's user, with its team, system and template. */
export async function seedAudit(
  store: LocalStore,
  {
    questions = buildQuestions(3),
    isStarted = true,
    ...fields
  }: Partial<Audit> & { questions?: Question[]; isStarted?: boolean } = {},
): Promise<SeededAudit> {
  const system = buildSystem();
  const template = buildTemplate({ questions });
  const audit = buildAudit({
    systemId: system.id,
    templateId: template.id,
    auditorIds: [store.userId, COLLEAGUE_ID],
    ...(isStarted && {
      status: "in_progress",
      startedAt: TIMESTAMP,
      templateVersionId: template.versionId,
      templateVersion: template.version,
    }),
    ...fields,
  });
  await seedRecords(store, {
    members: [
      buildMember({ id: store.userId, role: store.getRole() }),
      buildMember({
        id: COLLEAGUE_ID,
        email: "second@example.com",
        displayName: "Second Auditor",
        role: "auditor",
      }),
    ],
    systems: [system],
    templates: [template],
    audits: [audit],
  });

  function getQuestionId(index: number): string {
    const question = questions[index];
    if (!question) {
      throw new Error(`The checklist has no question at index ${index}`);
    }
    return question.id;
  }

  return { system, template, audit, auditId: audit.id, getQuestionId };
}
