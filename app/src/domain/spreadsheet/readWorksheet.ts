import { format } from "numfmt";

import {
  SpreadsheetError,
  setCellText,
  type Sheet,
  type VerticalMerge,
} from "./workbook";
import { decodeOfficeText, visitXml, type XmlAttributes } from "./xml";

interface WorkbookLookups {
  sharedStrings: string[];
  numberFormats: string[];
}

function parseCellReference(reference: string): {
  rowIndex: number;
  columnIndex: number;
} {
  const [, letters, digits] = /^([A-Z]{1,3})([1-9]\d*)$/.exec(reference) ?? [];
  if (!letters) throw new SpreadsheetError("damaged");
  const columnNumber = [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { rowIndex: Number(digits) - 1, columnIndex: columnNumber - 1 };
}

function parseMerge(range: string): VerticalMerge {
  const [firstReference = "", lastReference = firstReference] =
    range.split(":");
  const { rowIndex, columnIndex } = parseCellReference(firstReference);
  const lastRowIndex = parseCellReference(lastReference).rowIndex;
  return { columnIndex, firstRowIndex: rowIndex, lastRowIndex };
}

function formatCell(
  { t: type = "n", s: styleIndex = "0" }: XmlAttributes,
  value: string,
  lookups: WorkbookLookups,
): string {
  switch (type) {
    case "s": {
      const sharedString = lookups.sharedStrings[Number(value)];
      if (sharedString === undefined) throw new SpreadsheetError("damaged");
      return decodeOfficeText(sharedString);
    }
    case "b":
      return value === "1" ? "TRUE" : "FALSE";
    case "n": {
      const pattern = lookups.numberFormats[Number(styleIndex)] ?? "General";
      return format(pattern, Number(value), { throws: false });
    }
    default:
      return decodeOfficeText(value);
  }
}

/** Reads cells as displayed. A formula yields its stored result. */
export function readWorksheet(
  xml: string,
  lookups: WorkbookLookups,
): Pick<Sheet, "rows" | "hiddenRowIndexes" | "merges"> {
  const rows: string[][] = [];
  const hiddenRowIndexes = new Set<number>();
  const merges: VerticalMerge[] = [];
  let rowIndex = -1;
  let columnIndex = -1;
  let cellAttributes: XmlAttributes = {};
  let cellValue = "";

  visitXml(xml, {
    onOpen(name, attributes) {
      const { r: reference, hidden } = attributes;
      if (name === "row") {
        rowIndex = reference
          ? parseCellReference(`A${reference}`).rowIndex
          : rowIndex + 1;
        columnIndex = -1;
        if (hidden === "1" || hidden === "true") hiddenRowIndexes.add(rowIndex);
      } else if (name === "c") {
        columnIndex = reference
          ? parseCellReference(reference).columnIndex
          : columnIndex + 1;
        cellAttributes = attributes;
        cellValue = "";
      } else if (name === "mergeCell") {
        const merge = parseMerge(attributes.ref ?? "");
        if (merge.lastRowIndex > merge.firstRowIndex) merges.push(merge);
      }
    },
    onText(text, name, parentName) {
      if (name === "v" || (name === "t" && parentName !== "rPh")) {
        cellValue += text;
      }
    },
    onClose(name) {
      if (name !== "c" || cellValue === "") return;
      const text = formatCell(cellAttributes, cellValue, lookups);
      setCellText(rows, rowIndex, columnIndex, text);
    },
  });
  return { rows, hiddenRowIndexes, merges };
}
