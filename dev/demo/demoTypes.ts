import type { ActionStatus, Severity } from "@/domain/records";

import type { DemoUserKey } from "./accounts";
import type { ChecklistKey } from "./catalog";

export interface DemoAction {
  status: ActionStatus;
  owner: DemoUserKey;
  /** Days after the audit's start. */
  dueAfterDays: number;
  rootCause: string;
  action: string;
}

export interface DemoFinding {
  questionNumber: number;
  severity: Severity;
  description: string;
  textEvidence?: string;
  photoCaption?: string;
  action?: DemoAction;
}

/** A question with a finding is negative; other answered ones are positive. */
export interface DemoAudit {
  title: string;
  site: string;
  checklist: ChecklistKey;
  /** The first is the lead auditor, who also enters the results. */
  auditors: [DemoUserKey, ...DemoUserKey[]];
  /** Days from today. */
  startOffset: number;
  /** Absent for a planned audit. */
  results?: {
    findings: DemoFinding[];
    notApplicable?: number[];
    toDo?: number[];
    flagged?: number[];
  };
  /** An audit with a conclusion is signed and closed. */
  conclusion?: string;
}

export interface DemoCompany {
  name: string;
  code: string;
  planners: [DemoUserKey, ...DemoUserKey[]];
  auditors: DemoUserKey[];
  audits: DemoAudit[];
}
