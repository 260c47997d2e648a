import { v7 as createId } from "uuid";

import { createBlankAnswer } from "@/domain/answers";
import type {
  Answer,
  Audit,
  ChecklistTemplate,
  CorrectiveAction,
  Evidence,
  EvidenceFile,
  Finding,
  ManagementSystem,
  Member,
  Question,
  Signature,
  Snapshot,
} from "@/domain/records";

export const USER_ID = "00000000-0000-7000-8000-000000000001";
export const COLLEAGUE_ID = "00000000-0000-7000-8000-000000000002";
export const COMPANY_ID = "00000000-0000-7000-8000-0000000000c1";
export const TIMESTAMP = "2027-01-04T09:00:00.000Z";

type With<Type, Key extends keyof Type> = Partial<Type> & Pick<Type, Key>;

export function buildMember(fields: Partial<Member> = {}): Member {
  return {
    id: USER_ID,
    email: "lead@example.com",
    displayName: "Lead Auditor",
    role: "planner",
    removed: false,
    ...fields,
  };
}

export function buildSystem(
  fields: Partial<ManagementSystem> = {},
): ManagementSystem {
  return {
    id: createId(),
    name: "ISO 9001",
    category: "quality",
    deleted: false,
    ...fields,
  };
}

/** Scorable to 5, with N/A allowed, and named "Question 1" and so on. */
export function buildQuestions(
  count: number,
  fields: Partial<Question> = {},
): Question[] {
  return Array.from({ length: count }, (_, index) => ({
    id: createId(),
    key: createId(),
    clause: "",
    text: `Question ${index + 1}`,
    guidance: "",
    order: index,
    scorable: true,
    maxScore: 5,
    allowNA: true,
    ...fields,
  }));
}

/** One section that holds `questions`, unless `sections` is given. */
export function buildTemplate({
  questions = buildQuestions(3),
  ...fields
}: Partial<ChecklistTemplate> & {
  questions?: Question[];
} = {}): ChecklistTemplate {
  return {
    id: createId(),
    versionId: createId(),
    version: 1,
    name: "Production checklist",
    sections: [{ id: createId(), title: "Operations", order: 0, questions }],
    createdBy: USER_ID,
    createdAt: TIMESTAMP,
    deleted: false,
    ...fields,
  };
}

/** A planned audit, assigned to the user and the colleague. */
export function buildAudit(
  fields: With<Audit, "systemId" | "templateId">,
): Audit {
  return {
    id: createId(),
    title: "Production audit",
    site: "North plant",
    startDate: "2027-01-04",
    endDate: "2099-01-05",
    auditorIds: [USER_ID, COLLEAGUE_ID],
    leadAuditorId: "",
    objectives: "",
    scope: "",
    criteria: "",
    participants: "",
    conclusion: "",
    disagreements: "",
    templateVersionId: null,
    templateVersion: null,
    status: "planned",
    startedAt: null,
    closedAt: null,
    closedBy: null,
    contentHash: null,
    reopenings: [],
    previousAuditId: null,
    createdBy: USER_ID,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...fields,
  };
}

export function buildAnswer(
  fields: With<Answer, "auditId" | "questionId">,
): Answer {
  return {
    ...createBlankAnswer(fields.auditId, fields.questionId),
    result: "positive",
    updatedBy: USER_ID,
    updatedAt: TIMESTAMP,
    rev: 1,
    ...fields,
  };
}

export function buildFinding(fields: With<Finding, "auditId">): Finding {
  const { description = "Calibration is overdue", severity = "minor" } = fields;
  const { createdBy = USER_ID, createdAt = TIMESTAMP } = fields;
  const revision = { description, severity, createdBy, createdAt };
  return {
    id: createId(),
    questionId: null,
    ordinal: null,
    ...revision,
    revisions: [{ id: createId(), ...revision }],
    deleted: false,
    ...fields,
  };
}

export function buildPhotoFile(): EvidenceFile {
  return {
    mimeType: "image/jpeg",
    byteSize: 1000,
    sha256: "a".repeat(64),
    width: 400,
    height: 300,
  };
}

/** Text evidence, unless `kind` and `file` are given. */
export function buildEvidence(fields: With<Evidence, "auditId">): Evidence {
  const { text = "Seen in the log", caption = "", findingId = null } = fields;
  const { createdBy = USER_ID, createdAt = TIMESTAMP } = fields;
  const revision = { text, caption, findingId, createdBy, createdAt };
  return {
    id: createId(),
    questionId: null,
    actionId: null,
    kind: "text",
    annotatedOf: null,
    durationSec: null,
    file: null,
    remoteKey: null,
    ...revision,
    revisions: [{ id: createId(), ...revision }],
    deleted: false,
    ...fields,
  };
}

export function buildSignature(fields: With<Signature, "auditId">): Signature {
  return {
    id: createId(),
    operatorName: "Line Operator",
    operatorRole: "Production",
    imagePngBase64:
      "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
    contentHash: "0".repeat(64),
    signedAt: TIMESTAMP,
    createdBy: USER_ID,
    deleted: false,
    ...fields,
  };
}

/** An unreviewed conflict snapshot of `displacedAnswer`. */
export function buildSnapshot(
  displacedAnswer: Answer,
  fields: Partial<Snapshot> = {},
): Snapshot {
  return {
    id: createId(),
    auditId: displacedAnswer.auditId,
    questionId: displacedAnswer.questionId,
    answersJson: JSON.stringify([displacedAnswer]),
    createdBy: displacedAnswer.updatedBy ?? USER_ID,
    createdAt: TIMESTAMP,
    reviewedBy: null,
    reviewedAt: null,
    ...fields,
  };
}

export function buildAction(
  fields: With<CorrectiveAction, "auditId" | "findingId">,
): CorrectiveAction {
  return {
    id: createId(),
    ownerId: USER_ID,
    ownerName: "",
    ownerEmail: "",
    dueDate: "2099-02-01",
    correction: "",
    rootCause: "",
    action: "Add the gauge to the calibration plan",
    status: "open",
    doneBy: null,
    doneAt: null,
    verifiedBy: null,
    verifiedAt: null,
    createdBy: USER_ID,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    deleted: false,
    ...fields,
  };
}
