import { randomUUID } from "node:crypto";

import {
  type AuditDraft,
  createAudit,
  type SeededAudit,
} from "../../dev/seed/audits";
import {
  createCompany,
  type SeededUser,
  signInMember,
} from "../../dev/seed/companies";
import {
  createSystem,
  createTemplate,
  type TemplateDraft,
} from "../../dev/seed/templates";

export interface TestCompany {
  id: string;
  code: string;
  name: string;
  planner: SeededUser;
  auditor: SeededUser;
  secondAuditor: SeededUser;
}

export const threeQuestionTemplate: TemplateDraft = {
  name: "Workshop checklist",
  sections: [
    {
      title: "Workshop",
      questions: [
        {
          text: "Are gauges calibrated?",
          clause: "7.1.5",
          guidance: "Compare three labels with the register.",
          allowNA: false,
        },
        {
          text: "Are work instructions current?",
          clause: "7.5.3",
          maxScore: 5,
        },
        { text: "Are batches traceable?", clause: "8.5.2", maxScore: 10 },
      ],
    },
  ],
};

export async function createTestCompany(apiUrl: string): Promise<TestCompany> {
  const suffix = randomUUID().slice(0, 8);
  const defineMember = (displayName: string, role: "planner" | "auditor") => ({
    displayName,
    role,
    email: `${displayName.toLowerCase().replace(" ", ".")}.${suffix}@example.com`,
    password: "test-password-1234",
  });
  const planner = defineMember("Lead Auditor", "planner");
  const auditor = defineMember("Quality Auditor", "auditor");
  const secondAuditor = defineMember("Environment Auditor", "auditor");

  const company = await createCompany(apiUrl, {
    name: "Test Manufacturing",
    code: `TEST${suffix.toUpperCase()}`,
    members: [planner, auditor, secondAuditor],
  });
  return {
    ...company,
    planner: await signInMember(apiUrl, company.id, planner),
    auditor: await signInMember(apiUrl, company.id, auditor),
    secondAuditor: await signInMember(apiUrl, company.id, secondAuditor),
  };
}

/** Creates a system, a template and a planned audit assigned to all members. */
export async function planAudit(
  { planner, auditor, secondAuditor }: TestCompany,
  {
    template = threeQuestionTemplate,
    ...fields
  }: Partial<AuditDraft> & { template?: TemplateDraft } = {},
): Promise<SeededAudit> {
  return createAudit(planner, await createTemplate(planner, template), {
    systemId:
      fields.systemId ??
      (await createSystem(planner, "Quality · ISO 9001", "quality")),
    title: "Workshop audit",
    site: "North plant",
    auditorIds: [planner.userId, auditor.userId, secondAuditor.userId],
    ...fields,
  });
}
