import { addAction, editAction, removeAction } from "./actions";
import { editAnswer, restoreHistory, reviewConflict } from "./answers";
import {
  applyLateWork,
  finishAudit,
  removeSignature,
  reopenClosedAudit,
} from "./closing";
import {
  addTextEvidence,
  editCaption,
  removeEvidence,
  takePhoto,
} from "./evidence";
import { addFinding, removeFinding, reviseFinding } from "./findings";
import type { Operation } from "./Operation";
import {
  editConclusion,
  editTemplate,
  planAudit,
  pressStart,
  reassignAudit,
  removeAudit,
} from "./planning";
import { retryRejectedChange } from "./retry";

type OperationWeights = readonly (readonly [Operation, number])[];

export const AUDITOR_OPERATIONS: OperationWeights = [
  [editAnswer, 20],
  [restoreHistory, 3],
  [reviewConflict, 4],
  [addFinding, 4],
  [reviseFinding, 5],
  [removeFinding, 2],
  [addTextEvidence, 2],
  [takePhoto, 4],
  [editCaption, 3],
  [removeEvidence, 1],
  [addAction, 3],
  [editAction, 5],
  [removeAction, 1],
  [editConclusion, 2],
  [pressStart, 2],
  [finishAudit, 4],
  [removeSignature, 1],
  [retryRejectedChange, 6],
];

export const PLANNER_OPERATIONS: OperationWeights = [
  ...AUDITOR_OPERATIONS,
  [editTemplate, 5],
  [planAudit, 4],
  [reassignAudit, 10],
  [removeAudit, 1],
  [reopenClosedAudit, 14],
  [applyLateWork, 14],
];
