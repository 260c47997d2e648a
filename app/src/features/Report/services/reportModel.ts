import type { AuditContent } from "@/database/repositories/auditClosing";
import type { AuditDetail } from "@/database/repositories/auditQueries";
import type { EvidenceItem } from "@/database/repositories/evidence";
import { createBlankAnswer, indexByQuestionId } from "@/domain/answers";
import type { NumberedQuestion } from "@/domain/checklist";
import { type CloseCheck, isSignatureOutdated } from "@/domain/closeCheck";
import { selectFindingEvidence } from "@/domain/findingEvidence";
import type { ReferencedFinding } from "@/domain/findings";
import { groupBy } from "@/domain/groupBy";
import { calculateSectionStatistics, type Statistics } from "@/domain/progress";
import type {
  Answer,
  CorrectiveAction,
  Severity,
  Signature,
} from "@/domain/records";

export const ANSWERED_RESULTS = ["positive", "negative", "na"] as const;

export interface ReportSource extends AuditContent {
  systemName: string;
  actions: CorrectiveAction[];
  repeatFindingIds: string[];
}

export interface ReportEvidence extends EvidenceItem {
  /** Photos are numbered from 1 in reading order. Null for other kinds. */
  photoNumber: number | null;
  /** The reference of an earlier finding that already shows this item. */
  shownWith: string | null;
}

export interface ReportFinding extends ReferencedFinding {
  question: NumberedQuestion | null;
  evidence: ReportEvidence[];
  actions: CorrectiveAction[];
  isRepeat: boolean;
}

export interface ReportQuestion extends NumberedQuestion {
  answer: Answer;
  findingReferences: string[];
  /** Without the photos that are linked to a finding. */
  evidence: ReportEvidence[];
}

export interface ReportSection extends Statistics {
  id: string;
  title: string;
  questions: ReportQuestion[];
}

export interface ReportSignature extends Signature {
  isOutdated: boolean;
}

/** What the Report screen, the PDF and the spreadsheet all show. */
export interface Report {
  audit: AuditDetail;
  systemName: string;
  /** False only while the device holds exactly the content that was closed. */
  isDraft: boolean;
  contentHash: string;
  closeCheck: CloseCheck;
  severityCounts: Record<Severity, number>;
  findings: ReportFinding[];
  sections: ReportSection[];
  /** Evidence that belongs to no question. */
  generalEvidence: ReportEvidence[];
  /** Each photo once, by `photoNumber`. */
  photos: ReportEvidence[];
  signatures: ReportSignature[];
}

/** Call `addEvidence` in reading order, with the finding that shows `items`. */
function createEvidenceIndex() {
  const photos: ReportEvidence[] = [];
  const laterEntries = new Map<string, ReportEvidence>();

  function addEvidence(
    items: EvidenceItem[],
    findingReference: string | null,
  ): ReportEvidence[] {
    return items.map((item) => {
      const laterEntry = laterEntries.get(item.id);
      if (laterEntry) return laterEntry;
      const photoNumber = item.kind === "photo" ? photos.length + 1 : null;
      const entry = { ...item, photoNumber, shownWith: null };
      if (photoNumber !== null) photos.push(entry);
      laterEntries.set(item.id, { ...entry, shownWith: findingReference });
      return entry;
    });
  }

  return { photos, addEvidence };
}

/** An annotated copy without a caption takes the caption of its original. */
function inheritCaptions(evidence: EvidenceItem[]): EvidenceItem[] {
  const captions = new Map<string | null, string>();
  // `evidence` is in creation order, so an original precedes its copies.
  return evidence.map((item) => {
    const caption = item.caption || (captions.get(item.annotatedOf) ?? "");
    captions.set(item.id, caption);
    return { ...item, caption };
  });
}

/** `selectFindingEvidence` does the same for originals linked to a finding. */
function removeUnlinkedOriginals(evidence: EvidenceItem[]): EvidenceItem[] {
  const originalIds = new Set(evidence.map(({ annotatedOf }) => annotatedOf));
  return evidence.filter(
    ({ id, findingId }) => findingId !== null || !originalIds.has(id),
  );
}

export function buildReport(source: ReportSource): Report {
  const { audit, systemName, contentHash, closeCheck } = source;
  const { checklist } = audit;
  const evidence = removeUnlinkedOriginals(inheritCaptions(source.evidence));
  const { photos, addEvidence } = createEvidenceIndex();
  const actions = groupBy(source.actions, (action) => action.findingId);
  const repeatFindingIds = new Set(source.repeatFindingIds);

  const findings = source.findings.map((finding) => ({
    ...finding,
    question: checklist.questionsById.get(finding.questionId ?? "") ?? null,
    evidence: addEvidence(
      selectFindingEvidence(finding, evidence),
      finding.reference,
    ),
    actions: actions.get(finding.id) ?? [],
    isRepeat: repeatFindingIds.has(finding.id),
  }));

  const findingIds = new Set(findings.map(({ id }) => id));
  const checklistEvidence = groupBy(
    evidence.filter(
      ({ kind, findingId }) =>
        kind !== "photo" || !findingIds.has(findingId ?? ""),
    ),
    ({ questionId }) => questionId,
  );
  const findingsByQuestionId = groupBy(findings, (item) => item.questionId);
  const answers = indexByQuestionId(source.answers);
  const buildQuestion = (question: NumberedQuestion): ReportQuestion => ({
    ...question,
    answer:
      answers.get(question.id) ?? createBlankAnswer(audit.id, question.id),
    findingReferences: (findingsByQuestionId.get(question.id) ?? []).map(
      ({ reference }) => reference,
    ),
    evidence: addEvidence(checklistEvidence.get(question.id) ?? [], null),
  });
  const sections = calculateSectionStatistics(checklist, source.answers).map(
    ({ section, ...statistics }) => ({
      ...section,
      ...statistics,
      questions: section.questions.map(buildQuestion),
    }),
  );

  const countFindings = (severity: Severity) =>
    findings.filter((finding) => finding.severity === severity).length;

  return {
    audit,
    systemName,
    contentHash,
    closeCheck,
    isDraft: audit.closedAt === null || audit.contentHash !== contentHash,
    severityCounts: {
      major: countFindings("major"),
      minor: countFindings("minor"),
      observation: countFindings("observation"),
    },
    findings,
    sections,
    generalEvidence: addEvidence(checklistEvidence.get(null) ?? [], null),
    photos,
    signatures: source.signatures.map((signature) => ({
      ...signature,
      isOutdated: isSignatureOutdated(signature, contentHash),
    })),
  };
}
