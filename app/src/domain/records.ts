import type { components } from "@/api/schema.gen";

type Schemas = components["schemas"];

export type ActionFields = Schemas["ActionFields"];
export type ActionStatus = Schemas["ActionStatus"];
export type Answer = Schemas["Answer"];
export type AnswerResult = Schemas["AnswerResult"];
export type Audit = Schemas["Audit"];
export type AuditFields = Schemas["AuditFields"];
export type AuditStatus = Schemas["AuditStatus"];
export type Change = Schemas["Change"];
export type ChecklistTemplate = Schemas["ChecklistTemplate"];
export type Company = Schemas["Company"];
export type CorrectiveAction = Schemas["CorrectiveAction"];
export type Evidence = Schemas["Evidence"];
export type EvidenceFile = Schemas["EvidenceFile"];
export type EvidenceKind = Schemas["EvidenceKind"];
export type Finding = Schemas["Finding"];
export type Language = Schemas["Language"];
export type LateChange = Schemas["LateChange"];
export type ManagementSystem = Schemas["ManagementSystem"];
export type MediaType = Schemas["MediaType"];
export type Member = Schemas["Member"];
export type Question = Schemas["Question"];
export type Records = Schemas["Records"];
export type RejectionReason = Schemas["RejectionReason"];
export type Role = Schemas["Role"];
export type Section = Schemas["Section"];
export type Severity = Schemas["Severity"];
export type Signature = Schemas["Signature"];
export type Snapshot = Schemas["Snapshot"];
export type SystemCategory = Schemas["SystemCategory"];
export type User = Schemas["User"];

/** The name of one list of synced records, such as `answers`. */
export type Collection = keyof Records;
export type RecordOf<Name extends Collection> = Records[Name][number];
export type SyncedRecord = RecordOf<Collection>;
export type UpsertChange = Schemas["UpsertChange"];
export type DeleteChange = Schemas["DeleteChange"];
export type ChangeResult = Schemas["ChangeResult"];
export type Viewer = Schemas["Viewer"];
export type PayloadOf<Entity extends UpsertChange["entity"]> = Extract<
  UpsertChange,
  { entity: Entity }
>["payload"];
