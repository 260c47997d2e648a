import { logisticsAudits } from "./audits/logistics";
import { manufacturingQualityAudits } from "./audits/manufacturingQuality";
import { manufacturingSiteAudits } from "./audits/manufacturingSites";
import type { DemoCompany } from "./demoTypes";

export const demoCompanies: DemoCompany[] = [
  {
    name: "Sample Manufacturing",
    code: "SAMPLE01",
    planners: ["leadAuditor"],
    auditors: ["qualityAuditor", "environmentAuditor"],
    audits: [...manufacturingQualityAudits, ...manufacturingSiteAudits],
  },
  {
    name: "Sample Transport",
    code: "SAMPLE02",
    planners: ["leadAuditor"],
    auditors: ["qualityAuditor"],
    audits: logisticsAudits,
  },
  {
    name: "Empty Company",
    code: "SAMPLE03",
    planners: ["newPlanner"],
    auditors: [],
    audits: [],
  },
];
