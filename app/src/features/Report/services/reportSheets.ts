import { getActionOwnerName } from "@/domain/actions";
import { isFlagged } from "@/domain/answers";
import type { CellValue, SheetContent } from "@/domain/spreadsheet/writeXlsx";
import { sanitizeText } from "@/domain/text";

import type { Report, ReportEvidence } from "./reportModel";
import {
  getEvidenceLabel,
  getEvidenceText,
  type TextContext,
} from "./reportText";

/** Excel treats a workbook with a longer cell as damaged. */
const MAX_CELL_LENGTH = 32_767;

interface Column<Row> {
  header: string;
  width: number;
  getValue: (row: Row) => CellValue | undefined;
}

function createColumn<Row>(
  header: string,
  width: number,
  getValue: Column<Row>["getValue"],
): Column<Row> {
  return { header, width, getValue };
}

function buildSheet<Row>(
  name: string,
  rows: Row[],
  columns: Column<Row>[],
): SheetContent {
  return {
    name,
    columns,
    rows: rows.map((row) =>
      columns.map(({ getValue }) => getValue(row) ?? null),
    ),
  };
}

function describeEvidence(
  evidence: ReportEvidence[],
  context: TextContext,
): string {
  const text = evidence
    .map((item) =>
      [getEvidenceLabel(item, context), getEvidenceText(item)]
        .filter(Boolean)
        .join(": "),
    )
    .join("\n");
  if (text.length <= MAX_CELL_LENGTH) return text;
  const notice = context.t("sheets.truncated");
  return sanitizeText(text.slice(0, MAX_CELL_LENGTH - notice.length)) + notice;
}

function buildFindingsSheet(
  report: Report,
  context: TextContext,
): SheetContent {
  const { t } = context;
  return buildSheet(t("common:findings"), report.findings, [
    createColumn(t("sheets.reference"), 12, (row) => row.reference),
    createColumn(t("sheets.severity"), 14, (row) =>
      t(`common:severity.${row.severity}`),
    ),
    createColumn(t("sheets.finding"), 60, (row) => row.description),
    createColumn(t("sheets.clause"), 10, (row) => row.question?.clause),
    createColumn(t("sheets.section"), 26, (row) => row.question?.sectionTitle),
    createColumn(t("sheets.question"), 50, (row) => row.question?.text),
    createColumn(t("repeat"), 16, (row) =>
      row.isRepeat ? t("sheets.yes") : null,
    ),
    createColumn(t("sheets.evidence"), 40, (row) =>
      describeEvidence(row.evidence, context),
    ),
    createColumn(t("sheets.raisedBy"), 22, (row) =>
      context.getMemberName(row.createdBy),
    ),
  ]);
}

function buildAnswersSheet(report: Report, context: TextContext): SheetContent {
  const { t } = context;
  const questions = report.sections.flatMap((section) => section.questions);
  return buildSheet(t("sheets.answers"), questions, [
    createColumn(t("sheets.number"), 6, (row) => row.number),
    createColumn(t("sheets.section"), 26, (row) => row.sectionTitle),
    createColumn(t("sheets.clause"), 10, (row) => row.clause),
    createColumn(t("sheets.question"), 60, (row) => row.text),
    createColumn(t("sheets.result"), 14, (row) =>
      t(`common:result.${row.answer.result}`),
    ),
    createColumn(t("common:score"), 12, (row) => row.answer.score),
    createColumn(t("sheets.maxScore"), 12, (row) =>
      row.scorable && row.answer.result !== "na" ? row.maxScore : null,
    ),
    createColumn(t("sheets.note"), 50, (row) => row.answer.note),
    createColumn(t("flagged"), 10, (row) =>
      isFlagged(row.answer) ? t("sheets.yes") : null,
    ),
    createColumn(t("common:findings"), 14, (row) =>
      row.findingReferences.join(", "),
    ),
    createColumn(t("sheets.evidence"), 40, (row) =>
      describeEvidence(row.evidence, context),
    ),
  ]);
}

function buildActionsSheet(report: Report, context: TextContext): SheetContent {
  const { t } = context;
  const actions = report.findings.flatMap(({ actions, reference }) =>
    actions.map((action) => ({ ...action, reference })),
  );
  return buildSheet(t("sheets.actions"), actions, [
    createColumn(t("sheets.finding"), 12, (row) => row.reference),
    createColumn(t("sheets.owner"), 24, (row) =>
      getActionOwnerName(row, context.getMemberName),
    ),
    createColumn(t("sheets.dueDate"), 14, (row) => row.dueDate),
    createColumn(t("sheets.status"), 14, (row) =>
      t(`action.status.${row.status}`),
    ),
    createColumn(t("action.correction"), 44, (row) => row.correction),
    createColumn(t("action.rootCause"), 44, (row) => row.rootCause),
    createColumn(t("action.action"), 44, (row) => row.action),
  ]);
}

export function buildReportSheets(
  report: Report,
  context: TextContext,
): SheetContent[] {
  return [
    buildFindingsSheet(report, context),
    buildAnswersSheet(report, context),
    buildActionsSheet(report, context),
  ];
}
