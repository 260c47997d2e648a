import { type ApiClient, ResponseError } from "../seed/apiClient";
import { createAudit, type AuditDraft, type SeededAudit } from "../seed/audits";
import { createCompany, signInMember } from "../seed/companies";
import { getCalendarDate, getTimestamp } from "../seed/dates";
import {
  createSystem,
  createTemplate,
  type SeededTemplate,
} from "../seed/templates";
import { type DemoUserKey, demoUsers } from "./accounts";
import { type ChecklistKey, checklists, standards } from "./catalog";
import { demoCompanies } from "./companies";
import type { DemoAudit, DemoCompany } from "./demoTypes";
import { type GetClient, loadResults } from "./loadResults";

const TEMPLATE_AGE_DAYS = 365;

async function createMembers(
  apiUrl: string,
  { name, code, planners, auditors }: DemoCompany,
): Promise<GetClient> {
  const userKeys = [...planners, ...auditors];
  const company = await createCompany(apiUrl, {
    name,
    code,
    members: userKeys.map((key) => ({
      ...demoUsers[key],
      role: planners.includes(key) ? "planner" : "auditor",
    })),
  });

  const clients = new Map<DemoUserKey, ApiClient>();
  for (const key of userKeys) {
    clients.set(key, await signInMember(apiUrl, company.id, demoUsers[key]));
  }
  return (key) => {
    const client = clients.get(key);
    if (!client) throw new Error(`${key} is not a member of ${name}.`);
    return client;
  };
}

function buildAuditDraft(
  demo: DemoAudit,
  systemId: string,
  getClient: GetClient,
): AuditDraft {
  const { category, draft } = checklists[demo.checklist];
  return {
    systemId,
    title: demo.title,
    site: demo.site,
    startDate: getCalendarDate(demo.startOffset),
    endDate: getCalendarDate(demo.startOffset + 1),
    auditorIds: demo.auditors.map((key) => getClient(key).userId),
    leadAuditorId: getClient(demo.auditors[0]).userId,
    objectives:
      "Determine whether the process conforms to the audit criteria and achieves its intended results.",
    scope: `${draft.name} at ${demo.site}, all shifts.`,
    criteria: `${standards[category].criteria} and the site’s own procedures.`,
    participants: demo.results ? "Site Manager, Shift Leader" : "",
    conclusion: demo.conclusion ?? "",
  };
}

/** Creates `demoAudits` with their systems and templates, in order. */
export async function loadAudits(
  planner: ApiClient,
  getClient: GetClient,
  demoAudits: DemoAudit[],
): Promise<SeededAudit[]> {
  const audits: SeededAudit[] = [];
  const systemIds: Partial<Record<keyof typeof standards, string>> = {};
  const templates: Partial<Record<ChecklistKey, SeededTemplate>> = {};

  for (const demo of demoAudits) {
    const { category, draft } = checklists[demo.checklist];
    const systemId = (systemIds[category] ??= await createSystem(
      planner,
      standards[category].systemName,
      category,
    ));
    const template = (templates[demo.checklist] ??= await createTemplate(
      planner,
      draft,
      getTimestamp(-TEMPLATE_AGE_DAYS),
    ));
    const audit = await createAudit(
      planner,
      template,
      buildAuditDraft(demo, systemId, getClient),
    );
    if (demo.results) await loadResults(getClient, audit, demo, demo.results);
    audits.push(audit);
  }
  return audits;
}

async function loadCompany(
  apiUrl: string,
  company: DemoCompany,
): Promise<void> {
  const getClient = await createMembers(apiUrl, company);
  await loadAudits(getClient(company.planners[0]), getClient, company.audits);
}

/** Creates the demo companies through the HTTP API, except those that exist. */
export async function loadDemoData(apiUrl: string): Promise<void> {
  for (const company of demoCompanies) {
    await loadCompany(apiUrl, company).catch((error: unknown) => {
      const isCodeTaken =
        error instanceof ResponseError && error.status === 409;
      if (isCodeTaken) return;
      throw new Error(
        `Loading ${company.name} failed; drop the database before the next start. ${String(error)}`,
      );
    });
  }
}
