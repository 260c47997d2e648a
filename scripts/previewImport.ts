// Prints the checklist that the app proposes for a CSV, TSV or XLSX file.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import i18next from "i18next";

import { templates } from "@/common/translations/en/templates";
import { previewImport } from "@/domain/checklistImport/previewImport";
import {
  proposeMapping,
  proposeSheet,
} from "@/domain/checklistImport/proposeMapping";
import { readWorkbook } from "@/domain/spreadsheet/readWorkbook";
import {
  MAX_FILE_BYTES,
  SpreadsheetError,
} from "@/domain/spreadsheet/workbook";
import {
  describeSpreadsheetError,
  describeWarning,
} from "@/features/Templates/services/importText";

void i18next.init({
  lng: "en",
  resources: { en: { templates } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
const t = i18next.getFixedT("en", "templates");

function printPreview(filePath: string): void {
  if (statSync(filePath).size > MAX_FILE_BYTES) {
    throw new SpreadsheetError("tooLarge");
  }
  const workbook = readWorkbook(readFileSync(filePath));
  const sheet = proposeSheet(workbook);
  const preview = previewImport(
    { workbook, sheet, mapping: proposeMapping(sheet) },
    t("import.defaultSectionTitle"),
  );
  if (preview.problem) throw new Error(t(`import.problems.${preview.problem}`));

  const warnings = [
    ...preview.warnings.map((warning) => describeWarning(t, warning)),
    ...preview.skippedRows.map(({ rowNumber, reason, text }) =>
      t("import.skippedRow", {
        number: rowNumber,
        reason: t(`import.reasons.${reason}`),
        text,
      }),
    ),
  ];
  console.log(
    JSON.stringify({ sections: preview.sections, warnings }, null, 2),
  );
}

try {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (fileArgument === undefined || extraArguments.length > 0) {
    throw new Error("Usage: npm run -s import:preview -- FILE");
  }
  // npm runs scripts in the package directory and stores the caller's in INIT_CWD.
  printPreview(path.resolve(process.env.INIT_CWD ?? "", fileArgument));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(
    error instanceof SpreadsheetError
      ? describeSpreadsheetError(t, error)
      : error.message,
  );
  process.exitCode = 1;
}
