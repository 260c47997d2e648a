import i18next from "i18next";

import { createFormatter } from "@/common/format/createFormatter";
import { initializeTranslations } from "@/common/translations/initializeTranslations";
import type { AnswerContent } from "@/domain/answers";
import { loadReport } from "@/features/Report/services/loadReport";
import { buildReportSheets } from "@/features/Report/services/reportSheets";
import {
  describeAttributes,
  type TextContext,
} from "@/features/Report/services/reportText";

import { openAuditFixture } from "../../support/auditFixture";

initializeTranslations();

const context: TextContext = {
  t: i18next.getFixedT("en", ["report", "common"]),
  formatter: createFormatter("en", i18next.t),
  companyName: "Sample Manufacturing",
  getMemberName: () => "Lead Auditor",
  getAuditorNames: () => "Lead Auditor",
};

/** A negative answer, a manually flagged one and one that is neither. */
const ANSWERS: Partial<AnswerContent>[] = [
  { result: "negative" },
  { result: "positive", flagged: true },
  { result: "positive" },
];

async function loadAnsweredReport() {
  const { store, auditId, saveAnswerAt } = await openAuditFixture();
  for (const [index, patch] of ANSWERS.entries()) {
    await saveAnswerAt(index, patch);
  }
  const report = await loadReport(store, auditId);
  if (!report) throw new Error(`audit ${auditId} has no report`);
  return report;
}

test("the checklist marks negative and manually flagged questions", async () => {
  const { sections } = await loadAnsweredReport();

  const marks = sections
    .flatMap(({ questions }) => questions)
    .map((item) => describeAttributes(item, context).includes("Flagged"));

  expect(marks).toEqual([true, true, false]);
});

test("the spreadsheet marks negative and manually flagged questions", async () => {
  const [, sheet] = buildReportSheets(await loadAnsweredReport(), context);

  const index = sheet?.columns.findIndex(({ header }) => header === "Flagged");

  expect(sheet?.rows.map((row) => row[index ?? -1])).toEqual([
    "Yes",
    "Yes",
    null,
  ]);
});
