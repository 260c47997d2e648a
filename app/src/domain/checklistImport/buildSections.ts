import { TEXT_LIMITS } from "../text";

import { getSectionKey, parseBoolean, parseMaxScore } from "./cellValues";
import type { ClassifiedRow } from "./classifyRows";
import type {
  ImportedQuestion,
  ImportedSection,
  Mapping,
  RowWarningCode,
  SkippedRow,
} from "./types";

const MAX_EXCERPT_LENGTH = 200;

interface BuildOptions {
  mapping: Mapping;
  /** The title for questions that precede every section. */
  defaultSectionTitle: string;
  reportRow: (code: RowWarningCode, rowNumber: number) => void;
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  // A code point has at most two UTF-16 units.
  return [...text.slice(0, maxLength * 2)].slice(0, maxLength).join("");
}

/** Groups the question rows into sections and lists the rows left out. */
export function buildSections(
  rows: ClassifiedRow[],
  { mapping, defaultSectionTitle, reportRow }: BuildOptions,
): { sections: ImportedSection[]; skippedRows: SkippedRow[] } {
  const sections: ImportedSection[] = [];
  const sectionsByKey = new Map<string, ImportedSection>();
  const headingRows = new Map<ImportedSection, ClassifiedRow>();
  const skippedRows: SkippedRow[] = [];
  let currentSection: ImportedSection | undefined;

  function skipRow(row: ClassifiedRow, reason: SkippedRow["reason"]): void {
    const text = truncateText(row.filledCells.join(" · "), MAX_EXCERPT_LENGTH);
    skippedRows.push({ rowNumber: row.rowNumber, reason, text });
  }

  function limitText(text: string, limit: number, row: ClassifiedRow): string {
    const limitedText = truncateText(text, limit);
    if (limitedText !== text) reportRow("truncatedText", row.rowNumber);
    return limitedText;
  }

  function addSection(title: string, row: ClassifiedRow): ImportedSection {
    const limitedTitle = limitText(title, TEXT_LIMITS.sectionTitle, row);
    const section = { title: limitedTitle, questions: [] };
    sections.push(section);
    sectionsByKey.set(getSectionKey(title), section);
    return section;
  }

  /** An empty section cell continues the section above it. */
  function resolveSection(row: ClassifiedRow): ImportedSection {
    if (row.section === "") {
      if (currentSection) return currentSection;
      if (mapping.columns.section !== null || mapping.hasHeadingRows) {
        reportRow("missingSection", row.rowNumber);
      }
      return addSection(defaultSectionTitle, row);
    }
    const section = sectionsByKey.get(getSectionKey(row.section));
    if (section && section !== currentSection) {
      reportRow("regroupedSections", row.rowNumber);
    }
    return section ?? addSection(row.section, row);
  }

  function parseQuestion(row: ClassifiedRow): ImportedQuestion {
    const maxScore = parseMaxScore(row.maxScore);
    if (maxScore === undefined) reportRow("invalidMaxScore", row.rowNumber);
    const allowNA =
      mapping.columns.allowNA === null || parseBoolean(row.allowNA);
    if (allowNA === undefined) reportRow("invalidAllowNA", row.rowNumber);
    return {
      clause: limitText(row.clause, TEXT_LIMITS.clause, row),
      text: limitText(row.question, TEXT_LIMITS.questionText, row),
      guidance: limitText(row.guidance, TEXT_LIMITS.longText, row),
      maxScore: maxScore ?? null,
      allowNA: allowNA ?? true,
    };
  }

  function appendGuidance(text: string, row: ClassifiedRow): void {
    const question = currentSection?.questions.at(-1);
    if (!question) {
      skipRow(row, "noQuestion");
      return;
    }
    const guidance = [question.guidance, text].filter(Boolean).join("\n");
    question.guidance = limitText(guidance, TEXT_LIMITS.longText, row);
    reportRow("guidanceRows", row.rowNumber);
  }

  for (const row of rows) {
    switch (row.kind) {
      case "question":
        currentSection = resolveSection(row);
        currentSection.questions.push(parseQuestion(row));
        break;
      case "heading":
        currentSection = addSection(row.title, row);
        headingRows.set(currentSection, row);
        break;
      case "guidance":
        appendGuidance(row.text, row);
        break;
      case "skipped":
        skipRow(row, row.reason);
        // The row may still be the only one that names the next section.
        if (row.reason === "noQuestion" && row.section !== "") {
          currentSection = resolveSection(row);
        }
    }
  }

  for (const [section, row] of headingRows) {
    if (section.questions.length === 0) skipRow(row, "emptySection");
    else if (row.section === "") reportRow("guessedHeadings", row.rowNumber);
  }
  return {
    sections: sections.filter((section) => section.questions.length > 0),
    skippedRows: skippedRows.sort((a, b) => a.rowNumber - b.rowNumber),
  };
}
