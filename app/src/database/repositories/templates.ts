import {
  and,
  desc,
  eq,
  getTableColumns,
  not,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";

import { assertPlanner } from "@/domain/access";
import { buildChecklist, type Checklist } from "@/domain/checklist";
import type { ChecklistTemplate, Section } from "@/domain/records";
import { assertRule } from "@/domain/RuleError";
import {
  buildVersionSections,
  type SectionDraft,
} from "@/domain/templateVersion";
import { parseRequiredText, TEXT_LIMITS } from "@/domain/text";

import type { LocalStore } from "../LocalStore";
import { queueChange, queueDelete } from "../replica/queueChange";
import { selectRecord } from "../replica/recordTables";
import { audits, templates } from "../schema/records";
import type { Transaction } from "../Transaction";
import { assertUnusedByAudits } from "./guards";

const MAX_CACHED_CHECKLISTS = 16;

export interface TemplateSummary extends Omit<ChecklistTemplate, "sections"> {
  questionCount: number;
  sectionCount: number;
  /** Live audits that use the template or, in a list of versions, this one. */
  auditCount: number;
}

interface TemplateInput {
  id?: string;
  name: string;
  sections: SectionDraft[];
}

type VersionIds = Pick<ChecklistTemplate, "id" | "versionId">;

/** A subquery for the id of the newest version of `templateId`. */
export function getLatestVersionIdSql(templateId: SQLWrapper | string): SQL {
  return sql`(
    select latest.versionId from ${templates} as latest
    where latest.id = ${templateId}
    order by latest.version desc, latest.createdAt desc limit 1)`;
}

export async function selectLatestTemplate(
  tx: Transaction,
  templateId: string,
): Promise<ChecklistTemplate | null> {
  const template = await tx.db
    .select()
    .from(templates)
    .where(eq(templates.versionId, getLatestVersionIdSql(templateId)))
    .get();
  return template ?? null;
}

export async function requireLatestTemplate(
  tx: Transaction,
  templateId: string,
): Promise<ChecklistTemplate> {
  const template = await selectLatestTemplate(tx, templateId);
  assertRule(
    template && !template.deleted,
    "not_found",
    `template ${templateId} is absent or deleted`,
  );
  return template;
}

/** Returns an empty checklist while the version is not on the device. */
export async function selectChecklist(
  tx: Transaction,
  versionId: string | null,
): Promise<Checklist> {
  const { checklists } = tx.memory;
  const cached = checklists.get(versionId ?? "");
  if (cached) {
    return cached;
  }
  const template = await selectRecord(tx, "templates", versionId ?? "");
  const checklist = buildChecklist(template?.sections ?? []);
  if (checklists.size >= MAX_CACHED_CHECKLISTS) {
    checklists.clear();
  }
  if (template) {
    checklists.set(template.versionId, checklist);
  }
  return checklist;
}

function selectSummaries(
  { db }: Transaction,
  filter: SQL | undefined,
  usage: SQL,
  order: SQL,
): Promise<TemplateSummary[]> {
  const { sections, ...columns } = getTableColumns(templates);
  return db
    .select({
      ...columns,
      sectionCount: sql<number>`json_array_length(${sections})`,
      auditCount: db.$count(audits, and(usage, not(audits.deleted))),
    })
    .from(templates)
    .where(filter)
    .orderBy(order);
}

/** The newest version of each live template, by name. */
export function listTemplates(store: LocalStore): Promise<TemplateSummary[]> {
  return store.read((tx) =>
    selectSummaries(
      tx,
      and(
        not(templates.deleted),
        eq(templates.versionId, getLatestVersionIdSql(templates.id)),
      ),
      eq(audits.templateId, templates.id),
      sql`${templates.name} collate nocase`,
    ),
  );
}

/** Every version of one template, newest first. */
export function listTemplateVersions(
  store: LocalStore,
  templateId: string,
): Promise<TemplateSummary[]> {
  return store.read((tx) =>
    selectSummaries(
      tx,
      eq(templates.id, templateId),
      eq(audits.templateVersionId, templates.versionId),
      sql`${desc(templates.version)}, ${desc(templates.createdAt)}`,
    ),
  );
}

export function getLatestTemplate(
  store: LocalStore,
  templateId: string,
): Promise<ChecklistTemplate | null> {
  return store.read((tx) => selectLatestTemplate(tx, templateId));
}

export function getTemplateVersion(
  store: LocalStore,
  versionId: string,
): Promise<ChecklistTemplate | null> {
  return store.read((tx) => selectRecord(tx, "templates", versionId));
}

/** The sections of every version of `templateId`, oldest version first. */
async function selectPublishedSections(
  tx: Transaction,
  templateId: string,
): Promise<Section[]> {
  const versions = await tx.db
    .select({ sections: templates.sections })
    .from(templates)
    .where(eq(templates.id, templateId))
    .orderBy(templates.version, templates.createdAt);
  return versions.flatMap(({ sections }) => sections);
}

/** Creates a template, or adds a version to the template `input.id`. */
export async function insertTemplateVersion(
  tx: Transaction,
  input: TemplateInput,
): Promise<VersionIds> {
  assertPlanner(tx);
  const id = input.id ?? tx.createId();
  const previous = await selectLatestTemplate(tx, id);
  assertRule(!previous?.deleted, "not_found", `template ${id} is deleted`);
  const versionId = tx.createId();
  const payload = {
    id,
    versionId,
    name: parseRequiredText("name", input.name, TEXT_LIMITS.name),
    sections: buildVersionSections(
      input.sections,
      await selectPublishedSections(tx, id),
      tx.createId,
    ),
    createdAt: tx.timestamp,
  };
  await queueChange(
    tx,
    null,
    { entity: "template", entityId: versionId, op: "upsert", payload },
    (previous?.version ?? 0) + 1,
  );
  return { id, versionId };
}

export function saveTemplate(
  store: LocalStore,
  input: TemplateInput,
): Promise<VersionIds> {
  return store.write((tx) => insertTemplateVersion(tx, input));
}

export function deleteTemplate(store: LocalStore, id: string): Promise<void> {
  return store.write(async (tx) => {
    assertPlanner(tx);
    const template = await requireLatestTemplate(tx, id);
    await assertUnusedByAudits(tx, "templateId", id);
    await queueDelete(tx, "template", template, null);
  });
}
