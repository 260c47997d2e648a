import { manufacturingQualityAudits } from "../../dev/demo/audits/manufacturingQuality";
import { manufacturingSiteAudits } from "../../dev/demo/audits/manufacturingSites";
import { loadAudits } from "../../dev/demo/loadDemoData";
import type { SeededAudit, TestCompany } from "../support";

const demoAudits = [...manufacturingQualityAudits, ...manufacturingSiteAudits];

export const demoTitles = {
  planned: "Purchasing and supplier control",
  inProgress: "Production and calibration",
  completed: "Waste storage and spill response",
  closed: "Production mid-year audit",
};

export const CALIBRATION_QUESTION = "Is measuring equipment calibrated";

/** Loads the audits of `demoTitles` with these statuses, or else all twelve. */
export function loadDemoAudits(
  { planner, auditor, secondAuditor }: TestCompany,
  statuses?: (keyof typeof demoTitles)[],
): Promise<SeededAudit[]> {
  const clients = {
    leadAuditor: planner,
    newPlanner: planner,
    qualityAuditor: auditor,
    environmentAuditor: secondAuditor,
  };
  const titles = statuses?.map((status) => demoTitles[status]);
  const audits = demoAudits.filter(
    ({ title }) => titles?.includes(title) ?? true,
  );
  return loadAudits(planner, (user) => clients[user], audits);
}

export async function loadDemoAudit(
  company: TestCompany,
  status: keyof typeof demoTitles,
): Promise<SeededAudit> {
  const [audit] = await loadDemoAudits(company, [status]);
  if (!audit)
    throw new Error(`No demo audit is titled "${demoTitles[status]}".`);
  return audit;
}
