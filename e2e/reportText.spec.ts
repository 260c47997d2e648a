import {
  completeAudit,
  createAction,
  createPhotoEvidence,
  createSystem,
  createTextEvidence,
  expect,
  planAudit,
  type SeededAudit,
  test,
  type TestCompany,
} from "./support";
import { sharePdf } from "./support/pdf";
import { collectSignature, openReportOffline } from "./support/reportSteps";

/** Plans and completes an audit that has `text` in every free-text field. */
async function seedAuditWithText(
  company: TestCompany,
  text: string,
): Promise<SeededAudit> {
  const { planner, auditor } = company;
  const question = { text, clause: text, maxScore: 5 };
  const audit = await planAudit(company, {
    systemId: await createSystem(planner, text, "quality"),
    template: {
      name: text,
      sections: [{ title: text, questions: [question, question, question] }],
    },
    title: text,
    site: text,
    objectives: text,
    scope: text,
    criteria: text,
    participants: text,
    conclusion: text,
    disagreements: text,
  });
  const findingId = await completeAudit(company, audit, {
    description: text,
    note: text,
  });
  await createTextEvidence(auditor, audit, { questionNumber: 2, text });
  await createPhotoEvidence(auditor, audit, {
    questionNumber: 1,
    caption: text,
  });
  await createAction(auditor, audit, {
    findingId,
    correction: text,
    rootCause: text,
    action: text,
  });
  return audit;
}

/** 11 in the summary, 7 in the finding, 10 in the checklist, 3 at the end. */
const FREE_TEXT_OCCURRENCE_COUNT = 31;

function countOccurrences(text: string, part: string): number {
  const removeSpaces = (value: string) => value.replaceAll(" ", "");
  return removeSpaces(text).split(removeSpaces(part)).length - 1;
}

test("a finding of 3,000 characters is printed whole", async ({
  company,
  openDevice,
}) => {
  const sentences = Array.from(
    { length: 70 },
    (_, index) => `Record ${100 + index} was released without approval.`,
  );
  const unbrokenWord = "W".repeat(130);
  const audit = await planAudit(company);
  await completeAudit(company, audit, {
    description: [...sentences, unbrokenWord].join(" "),
  });
  const device = await openDevice(company.auditor);
  await openReportOffline(device, audit.title);

  const { text } = await sharePdf(device.page);

  expect(text).toContain(sentences.join(" "));
  expect(countOccurrences(text, unbrokenWord)).toBe(1);
});

for (const [kind, text] of Object.entries({
  markup: `"</style></title><h1>x</h1><img src=x onerror=alert(1)>&amp; {{name}} $t(draft)`,
  "Korean and accented text":
    "교정 기록을 확인하고 담당자와 면담함: Señalización, überprüft, açúcar",
})) {
  test(`${kind} in every field is printed as typed`, async ({
    company,
    openDevice,
  }) => {
    const audit = await seedAuditWithText(company, text);
    const device = await openDevice(company.auditor);
    await openReportOffline(device, audit.title);
    await collectSignature(device.page, text);

    const pdf = await sharePdf(device.page);

    expect(countOccurrences(pdf.text, text)).toBe(FREE_TEXT_OCCURRENCE_COUNT);
  });
}
