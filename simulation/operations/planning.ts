import {
  cancelAudit,
  createAudit,
  startAudit,
  updateAudit,
} from "@/database/repositories/audits";
import { saveSystem } from "@/database/repositories/systems";
import { saveTemplate } from "@/database/repositories/templates";
import type { AuditFields } from "@/domain/records";

import { buildSections } from "../support/testData";
import { createDeleteEntry, createEntry, listAuditEntries } from "../values";
import type { Operation, OperationContext } from "./Operation";

const QUESTION_COUNT = 3;

function pickAuditorIds({ random, simulation }: OperationContext): string[] {
  const userIds = simulation.devices.map(({ user }) => user.id);
  return userIds.filter((_, index) => index === 0 || random.nextBoolean(70));
}

async function patchAudit(
  context: OperationContext,
  fields: AuditFields,
): Promise<void> {
  const { id } = await context.pickOpenAudit();
  await context.recordEdit(async () => {
    await updateAudit(context.store, { id, fields });
    return listAuditEntries(id, fields);
  });
}

export const createCatalog: Operation = (context) =>
  context.recordEdit(async () => {
    await saveSystem(context.store, { name: "ISO 9001", category: "quality" });
    const sections = buildSections(QUESTION_COUNT);
    await saveTemplate(context.store, { name: "Checklist", sections });
  });

/** Rewording a question gives it a new id in the new version. */
export const editTemplate: Operation = (context) =>
  context.recordEdit(async () => {
    const { random, store, device } = context;
    const { id, sections } = structuredClone(
      random.pickItem(device.records.templates),
    );
    const name = context.createText();
    random.pickItem(random.pickItem(sections).questions).text = name;
    const { versionId } = await saveTemplate(store, { id, name, sections });
    return [createEntry("template", versionId, "text", name)];
  });

/** All audits share a site, so a closed one becomes the others' previous audit. */
export const planAudit: Operation = (context) =>
  context.recordEdit(async () => {
    const { random, store, device } = context;
    const date = `2030-01-1${random.nextInteger(0, 3)}`;
    const fields = {
      systemId: random.pickItem(device.records.systems).id,
      templateId: random.pickItem(device.records.templates).id,
      title: context.createText(),
      site: "Plant",
      startDate: date,
      endDate: date,
      auditorIds: pickAuditorIds(context),
    };
    return listAuditEntries(await createAudit(store, fields), fields);
  });

export const reassignAudit: Operation = (context) =>
  patchAudit(context, { auditorIds: pickAuditorIds(context) });

export const editConclusion: Operation = (context) =>
  patchAudit(context, { conclusion: context.createText() });

export const pressStart: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = await context.pickOpenAudit();
    await startAudit(context.store, id);
  });

export const removeAudit: Operation = (context) =>
  context.recordEdit(async () => {
    const { id } = await context.pickOpenAudit();
    await cancelAudit(context.store, id);
    return [createDeleteEntry("audit", id)];
  });
