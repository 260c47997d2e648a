import { strToU8, zipSync } from "fflate";

import { readWorkbook } from "@/domain/spreadsheet/readWorkbook";
import {
  MAX_FILE_BYTES,
  MAX_UNPACKED_BYTES,
  SpreadsheetError,
} from "@/domain/spreadsheet/workbook";
import { writeXlsx } from "@/domain/spreadsheet/writeXlsx";

import { createXlsx, encodeLines } from "../../support/spreadsheetFiles";

const readRows = (bytes: Uint8Array) => readWorkbook(bytes).sheets[0]?.rows;

describe("delimited text", () => {
  const text = "Nº;Pregunta\n1.10;¿Está limpio, señalizado?";
  const expectedRows = [
    ["Nº", "Pregunta"],
    ["1.10", "¿Está limpio, señalizado?"],
  ];

  it.each([
    ["UTF-8", strToU8(text)],
    ["UTF-8 with a byte order mark", strToU8(`\uFEFF${text}`)],
    ["UTF-16LE", Buffer.from(`\uFEFF${text}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\uFEFF${text}`, "utf16le").swap16()],
    ["Windows-1252", Buffer.from(text, "latin1")],
    ["tabs", strToU8(text.replaceAll(";", "\t"))],
    ["CR line ends", strToU8(text.replace("\n", "\r"))],
    ["a sep= line", strToU8(`sep=~\r\n${text.replaceAll(";", "~")}`)],
    ["a text formula", strToU8(text.replace("1.10", '="1.10"'))],
  ])("reads a file with %s", (_name, bytes) => {
    expect(readRows(bytes)).toEqual(expectedRows);
  });

  it("decodes with the chosen code page", () => {
    const workbook = readWorkbook(
      Uint8Array.of(0xa3, 0xb9, 0x6b, 0x61),
      "windows-1250",
    );

    expect(workbook.sheets[0]?.rows).toEqual([["Łąka"]]);
  });

  it("does not split a single column at the commas of its sentences", () => {
    const lines = ["Question", "Is it clean, dry and lit?", "Is it locked?"];

    expect(readRows(encodeLines(...lines))).toEqual(
      lines.map((line) => [line]),
    );
  });

  it("names the row of an unclosed quotation mark", () => {
    const bytes = encodeLines(
      "Clause,Question",
      "1,Is it dry?",
      '2,"Is it lit?',
      "3,Is it?",
    );

    expect(() => readWorkbook(bytes)).toThrow(
      new SpreadsheetError("invalidQuotes", 3),
    );
  });
});

describe("XLSX", () => {
  it("reads numbers as they are displayed", () => {
    const bytes = createXlsx(
      '<row><c s="1"><v>1.1000000000000001</v></c><c><v>8.1999999999999993</v></c><c s="2"><v>7</v></c></row>',
      {
        styles:
          '<numFmts><numFmt numFmtId="164" formatCode="000"/></numFmts><cellXfs><xf/><xf numFmtId="2"/><xf numFmtId="164"/></cellXfs>',
      },
    );

    expect(readRows(bytes)).toEqual([["1.10", "8.2", "007"]]);
  });

  it("joins rich text and omits its phonetic reading", () => {
    const bytes = createXlsx('<row><c t="s"><v>0</v></c></row>', {
      sharedStrings:
        "<si><r><t>Q&amp;A_x000D_\n</t></r><r><t>log</t></r><rPh><t>x</t></rPh></si>",
    });

    expect(readRows(bytes)).toEqual([["Q&A\nlog"]]);
  });

  it("reads the stored result of a formula at its position", () => {
    const bytes = createXlsx(
      '<x:row r="2"><x:c r="B2"><x:f>2+3</x:f><x:v>5</x:v></x:c></x:row>',
    );

    expect(readRows(bytes)).toEqual([[], ["", "5"]]);
  });

  it("reads written text that starts like a formula as text", () => {
    const row = ["=1+1", "+1", "-1", "@A1", "_x0041_", "<b>"];
    const columns = row.map(() => ({ header: "Text", width: 10 }));

    expect(
      readRows(writeXlsx([{ name: "A", columns, rows: [row] }]))?.[1],
    ).toEqual(row);
  });
});

describe("refusal", () => {
  const compoundHeader = Buffer.from("d0cf11e0a1b11ae1", "hex");

  it.each([
    ["empty", "blank lines", () => encodeLines("", " ,, ", " ,, ")],
    [
      "tooLarge",
      "a file over the size limit",
      () => new Uint8Array(MAX_FILE_BYTES + 1),
    ],
    [
      "unpackedTooLarge",
      "an archive that expands past the limit",
      () =>
        zipSync(
          { "a.xml": new Uint8Array(MAX_UNPACKED_BYTES + 1) },
          { level: 1 },
        ),
    ],
    [
      "tooManyRows",
      "a distant row",
      () => createXlsx('<row r="900000"><c><v>1</v></c></row>'),
    ],
    [
      "tooManyColumns",
      "a distant column",
      () => createXlsx('<row><c r="XFD1"><v>1</v></c></row>'),
    ],
    ["legacyExcel", "an XLS file", () => compoundHeader],
    [
      "encrypted",
      "an encrypted workbook",
      () =>
        Buffer.concat([
          compoundHeader,
          Buffer.from("EncryptedPackage", "utf16le"),
        ]),
    ],
    [
      "openDocument",
      "an ODS file",
      () => zipSync({ "content.xml": strToU8("<a/>") }),
    ],
    [
      "unsupported",
      "a Word file",
      () => zipSync({ "word/document.xml": strToU8("<a/>") }),
    ],
    ["unsupported", "a PDF file", () => strToU8("%PDF-1.7")],
    ["unsupported", "an HTML table", () => strToU8("<html><table>")],
    ["damaged", "a truncated archive", () => createXlsx("").slice(0, 200)],
    [
      "damaged",
      "a missing shared string",
      () => createXlsx('<row><c t="s"><v>4</v></c></row>'),
    ],
    ["damaged", "deep nesting", () => createXlsx("<a>".repeat(100))],
  ])("reports %s for %s", (code, _name, createFile) => {
    expect(() => readWorkbook(createFile())).toThrow(`code=${code},`);
  });
});
