import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { getAuditContent } from "@/database/repositories/auditClosing";
import { addSignature } from "@/database/repositories/signatures";
import type { Records } from "@/domain/records";
import { readWorkbook } from "@/domain/spreadsheet/readWorkbook";

import { fillField, pressButton } from "../../support/interactions";
import {
  buildAnswer,
  buildEvidence,
  buildFinding,
  buildPhotoFile,
  buildQuestions,
  buildSignature,
  TIMESTAMP,
  USER_ID,
} from "../../support/recordBuilders";
import { renderApp } from "../../support/renderApp";
import { createTestSession } from "../../support/testSession";
import { seedAudit, seedRecords } from "../../support/testStore";

async function createReportDevice(options?: Parameters<typeof seedAudit>[1]) {
  const device = await createTestSession();
  const { store } = device.workspace;
  const { auditId, getQuestionId } = await seedAudit(store, options);
  const getKey = (index: number) => ({
    auditId,
    questionId: getQuestionId(index),
  });
  return {
    auditId,
    getKey,
    seed: (records: Partial<Records>) => seedRecords(store, records),
    async completeAndSign() {
      const answers = [0, 1, 2].map((index) => buildAnswer(getKey(index)));
      await seedRecords(store, { answers });
      const content = await getAuditContent(store, auditId);
      await addSignature(
        store,
        buildSignature({ auditId, contentHash: content?.contentHash }),
      );
    },
    async openReport() {
      const { documents } = await renderApp(device, {
        route: { name: "Report", params: { auditId } },
      });
      await screen.findByRole("heading", { name: "Report" });
      return documents;
    },
  };
}

async function waitForFirstItem<Item>(items: Item[]): Promise<Item> {
  await waitFor(() => expect(items).toHaveLength(1));
  return items[0] as Item;
}

async function writeConclusion(text: string) {
  await pressButton("Edit conclusion");
  await screen.findByRole("heading", { name: "Conclusion and details" });
  await fillField("Conclusion", text);
  await pressButton("Done");
}

test("Close is disabled while the check has a blocker", async () => {
  const device = await createReportDevice();

  await device.openReport();

  expect(screen.getByRole("button", { name: "Close audit" })).toBeDisabled();
});

test("a negative without a finding links to its question", async () => {
  const device = await createReportDevice();
  await device.seed({
    answers: [buildAnswer({ ...device.getKey(1), result: "negative" })],
  });
  await device.openReport();

  await pressButton(/1 negative without a finding.*Required · Question 2/);

  expect(await screen.findByRole("radio", { name: "Negative" })).toBeChecked();
});

test("an answer without a score is pointed out before Close", async () => {
  const device = await createReportDevice({
    questions: buildQuestions(1).map((question) => ({
      ...question,
      scorable: true,
      maxScore: 5,
    })),
  });
  await device.seed({
    answers: [buildAnswer({ ...device.getKey(0), score: null })],
  });

  await device.openReport();

  expect(
    screen.getByRole("button", {
      name: /1 answer without a score.*Recommended/,
    }),
  ).toBeOnTheScreen();
});

test("the check asks for the conclusion before the signature that attests it", async () => {
  const device = await createReportDevice();

  await device.openReport();

  const titles = screen
    .getAllByText(/^No (conclusion|signature) yet$/)
    .map(({ children }) => children);
  expect(titles).toEqual([["No conclusion yet"], ["No signature yet"]]);
});

test("a missing conclusion does not prevent Close", async () => {
  const device = await createReportDevice();
  await device.completeAndSign();
  await device.openReport();

  await pressButton("Close audit");
  await screen.findByText(/Still open:.*• No conclusion yet/s);
  const buttons = screen.getAllByRole("button", { name: "Close audit" });
  await fireEvent.press(buttons.at(-1) as (typeof buttons)[number]);

  expect(await screen.findByText("Final")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Add signature" })).toBeNull();
});

test("a conclusion written after signing outdates the signature", async () => {
  const device = await createReportDevice();
  await device.completeAndSign();
  await device.openReport();

  await writeConclusion("Effective");

  expect(
    await screen.findByText("Signed before later changes"),
  ).toBeOnTheScreen();
});

test("a mistaken signature is removed after confirmation", async () => {
  const device = await createReportDevice();
  await device.completeAndSign();
  await device.openReport();

  await pressButton("Remove the signature of Line Operator");
  await pressButton("Remove");

  expect(await screen.findByText("Nobody has signed yet.")).toBeOnTheScreen();
});

test("only the visible part of a long report is rendered", async () => {
  const device = await createReportDevice({ questions: buildQuestions(1000) });
  await device.seed({
    findings: Array.from({ length: 300 }, (_, index) =>
      buildFinding(device.getKey(index)),
    ),
  });

  await device.openReport();

  expect(await screen.findByText("F-1.1")).toBeOnTheScreen();
  expect(screen.queryByText("F-300.1")).toBeNull();
});

test("the PDF has a conclusion that was typed a moment earlier", async () => {
  const device = await createReportDevice();
  const { sharedPdfs } = await device.openReport();

  await writeConclusion("Effective overall");
  await pressButton("Share PDF");

  const { html } = await waitForFirstItem(sharedPdfs);
  expect(html).toContain("Effective overall");
});

test("the printed report gives the reason for a reopening", async () => {
  const reason = "A late finding arrived";
  const device = await createReportDevice({
    reopenings: [{ reason, reopenedBy: USER_ID, reopenedAt: TIMESTAMP }],
  });
  const { printedPdfs } = await device.openReport();

  await pressButton("Print");

  expect((await waitForFirstItem(printedPdfs)).html).toContain(reason);
});

test("a photo that is not on the device is named as missing", async () => {
  const device = await createReportDevice();
  const photo = { kind: "photo", text: null, file: buildPhotoFile() } as const;
  await device.seed({
    evidence: [buildEvidence({ ...device.getKey(0), ...photo })],
  });
  const { sharedPdfs } = await device.openReport();

  await pressButton("Share PDF");
  await screen.findByText("1 photo is missing");
  await pressButton("Continue");

  const { html } = await waitForFirstItem(sharedPdfs);
  expect(html).toContain("Missing: this photo is not on this device");
});

test("the spreadsheet keeps accents and formula-like text", async () => {
  const description = "=SUM(A1) señalización";
  const device = await createReportDevice();
  await device.seed({
    findings: [buildFinding({ ...device.getKey(0), description })],
  });
  const { sharedFiles } = await device.openReport();

  await pressButton("Export spreadsheet");

  const { bytes } = await waitForFirstItem(sharedFiles);
  const { sheets } = readWorkbook(bytes);
  expect(sheets[0]?.rows[1]?.slice(0, 3)).toEqual([
    "F-1.1",
    "Minor",
    description,
  ]);
});
