import type { TFunction } from "i18next";

import type { ExportLabels } from "@/domain/checklistImport/exportChecklist";
import type { ImportWarning } from "@/domain/checklistImport/types";
import type { SpreadsheetError } from "@/domain/spreadsheet/workbook";

export type TemplatesT = TFunction<"templates">;

const MAX_LISTED_ROW_COUNT = 30;

function describeRows(t: TemplatesT, rowNumbers: number[]): string {
  const listed = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(", ");
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  const numbers =
    unlistedCount > 0
      ? t("import.moreRows", { numbers: listed, count: unlistedCount })
      : listed;
  return t("import.rows", { numbers, count: rowNumbers.length });
}

export function describeWarning(t: TemplatesT, warning: ImportWarning): string {
  if ("rowNumbers" in warning) {
    const rows = describeRows(t, warning.rowNumbers);
    return t(`import.warnings.${warning.code}`, { rows });
  }
  if ("names" in warning) {
    const names = warning.names.join(", ");
    return t(`import.warnings.${warning.code}`, { names });
  }
  if ("field" in warning) {
    return t("import.warnings.guessedColumn", {
      field: t(`import.fields.${warning.field}`),
      columnLabel: warning.columnLabel,
    });
  }
  return t(`import.warnings.${warning.code}`);
}

export function describeSpreadsheetError(
  t: TemplatesT,
  { code, rowNumber }: SpreadsheetError,
): string {
  return t(`import.errors.${code}`, { rowNumber });
}

export function getExportLabels(t: TemplatesT): ExportLabels {
  return {
    section: t("import.fields.section"),
    clause: t("import.fields.clause"),
    question: t("import.fields.question"),
    guidance: t("import.fields.guidance"),
    maxScore: t("import.fields.maxScore"),
    allowNA: t("import.fields.allowNA"),

    yes: t("import.yes"),
    no: t("import.no"),
  };
}
