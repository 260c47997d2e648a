import { strToU8, zipSync } from "fflate";

import { getColumnName } from "./workbook";
import { encodeOfficeText } from "./xml";

export const XLSX_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** A string is always written as text, never as a formula. */
export type CellValue = string | number | null;

export interface SheetContent {
  /** Unique in the workbook. Characters that Excel forbids become spaces. */
  name: string;
  /** `width` is in characters. */
  columns: { header: string; width: number }[];
  rows: CellValue[][];
}

const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPES =
  "application/vnd.openxmlformats-officedocument.spreadsheetml";
const MAX_SHEET_NAME_LENGTH = 31;

const STYLE_INDEX = { header: 1, text: 2, number: 3 };
const ALIGNMENT = '<alignment vertical="top" wrapText="1"/>';
// Number format 49 is "Text", which keeps "1.10" and "=A1" text when edited.
const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><color rgb="FF5B21B6"/><name val="Calibri"/></font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFEDE9FE"/></patternFill></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4"><xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1">${ALIGNMENT}</xf>
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0" applyAlignment="1">${ALIGNMENT}</xf></cellXfs>
</styleSheet>`;

function renderRow(cells: CellValue[], rowIndex: number): string {
  const textStyle = rowIndex === 0 ? STYLE_INDEX.header : STYLE_INDEX.text;
  const renderedCells = cells.map((value, columnIndex) => {
    if (value === null || value === "") return "";
    const reference = `${getColumnName(columnIndex)}${rowIndex + 1}`;
    return typeof value === "number"
      ? `<c r="${reference}" s="${STYLE_INDEX.number}"><v>${value}</v></c>`
      : `<c r="${reference}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${encodeOfficeText(value)}</t></is></c>`;
  });
  return `<row r="${rowIndex + 1}">${renderedCells.join("")}</row>`;
}

function renderWorksheet({ columns, rows }: SheetContent): string {
  const widths = columns.map(
    ({ width }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  const allRows = [columns.map(({ header }) => header), ...rows];
  return `<worksheet xmlns="${MAIN_NAMESPACE}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join("")}</cols>
<sheetData>${allRows.map(renderRow).join("")}</sheetData></worksheet>`;
}

function renderWorkbook(sheets: SheetContent[]): string {
  const elements = sheets.map(({ name }, index) => {
    const validName = name
      .slice(0, MAX_SHEET_NAME_LENGTH)
      .replace(/[\s\\/?*:[\]'\p{Cs}]+/gu, " ")
      .trim();
    const sheetId = index + 1;
    return `<sheet name="${encodeOfficeText(validName || `${sheetId}`)}" sheetId="${sheetId}" r:id="rId${sheetId}"/>`;
  });
  return `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${elements.join("")}</sheets></workbook>`;
}

interface Part {
  path: string;
  type: string;
  xml: string;
}

function renderRelationships(parts: Pick<Part, "path" | "type">[]): string {
  const elements = parts.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_TYPES}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${elements.join("")}</Relationships>`;
}

function renderContentTypes(parts: Part[]): string {
  const overrides = parts.map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPES}.${type}+xml"/>`,
  );
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPES}.sheet.main+xml"/>
${overrides.join("")}</Types>`;
}

function encodePart(xml: string): Uint8Array {
  return strToU8(
    `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${xml}`,
  );
}

/** Writes a workbook whose sheets have a frozen header row and wrapped text. */
export function writeXlsx(sheets: SheetContent[]): Uint8Array {
  const parts: Part[] = [
    ...sheets.map((sheet, index) => ({
      path: `worksheets/sheet${index + 1}.xml`,
      type: "worksheet",
      xml: renderWorksheet(sheet),
    })),
    { path: "styles.xml", type: "styles", xml: STYLES },
  ];
  const workbookPart = { path: "xl/workbook.xml", type: "officeDocument" };
  return zipSync({
    "[Content_Types].xml": encodePart(renderContentTypes(parts)),
    "_rels/.rels": encodePart(renderRelationships([workbookPart])),
    "xl/workbook.xml": encodePart(renderWorkbook(sheets)),
    "xl/_rels/workbook.xml.rels": encodePart(renderRelationships(parts)),
    ...Object.fromEntries(
      parts.map(({ path, xml }) => [`xl/${path}`, encodePart(xml)]),
    ),
  });
}
