import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { unzipSync, type Unzipped } from "fflate";

import { readWorksheet } from "./readWorksheet";
import {
  MAX_UNPACKED_BYTES,
  SpreadsheetError,
  type Workbook,
} from "./workbook";
import {
  decodeOfficeText,
  listElements,
  visitXml,
  type XmlAttributes,
} from "./xml";

const MAX_SHEET_COUNT = 200;

/** The built-in number formats that change how a reference is displayed. */
const BUILT_IN_FORMATS: Partial<Record<string, string>> = {
  1: "0",
  2: "0.00",
  3: "#,##0",
  4: "#,##0.00",
  9: "0%",
  10: "0.00%",
  14: "yyyy-mm-dd",
  15: "d-mmm-yy",
  16: "d-mmm",
  17: "mmm-yy",
  20: "h:mm",
  21: "h:mm:ss",
  22: "yyyy-mm-dd h:mm",
};

function unpackXmlParts(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  try {
    return unzipSync(bytes, {
      // fflate allocates `originalSize` bytes and never grows that buffer.
      filter({ name, size, originalSize }) {
        if (!/\.(xml|rels)$/.test(name)) return false;
        unpackedBytes += Math.max(size, originalSize);
        if (unpackedBytes > MAX_UNPACKED_BYTES) {
          throw new SpreadsheetError("unpackedTooLarge");
        }
        return true;
      },
    });
  } catch (error) {
    if (error instanceof SpreadsheetError) throw error;
    throw new SpreadsheetError("damaged");
  }
}

function readSharedStrings(xml: string): string[] {
  const strings: string[] = [];
  let currentText = "";
  visitXml(xml, {
    onText(text, name, parentName) {
      // `rPh` holds a phonetic reading, which is not displayed in the cell.
      if (name === "t" && parentName !== "rPh") currentText += text;
    },
    onClose(name) {
      if (name !== "si") return;
      strings.push(currentText);
      currentText = "";
    },
  });
  return strings;
}

/** Returns the number format of each cell style, by style index. */
function readNumberFormats(xml: string): string[] {
  const customFormats = new Map(
    listElements(xml, "numFmts", "numFmt").map((format) => [
      format.numFmtId,
      format.formatCode,
    ]),
  );
  return listElements(xml, "cellXfs", "xf").map(
    ({ numFmtId = "0" }) =>
      customFormats.get(numFmtId) ?? BUILT_IN_FORMATS[numFmtId] ?? "General",
  );
}

function getRelationshipId(sheet: XmlAttributes): string | undefined {
  return Object.entries(sheet).find(([name]) => name.endsWith(":id"))?.[1];
}

export function readXlsx(bytes: Uint8Array): Workbook {
  const parts = new Map(Object.entries(unpackXmlParts(bytes)));
  if (!parts.has("xl/workbook.xml")) {
    const isOpenDocument = parts.has("content.xml");
    throw new SpreadsheetError(isOpenDocument ? "openDocument" : "unsupported");
  }

  /** Releases the part, so that no part is parsed for several sheets. */
  function takePart(target = ""): string {
    const path = target.startsWith("/") ? target.slice(1) : `xl/${target}`;
    const part = parts.get(path);
    if (!part) throw new SpreadsheetError("damaged");
    parts.delete(path);
    return legacyHookDecode(part, "utf-8");
  }

  const relationships = listElements(
    takePart("_rels/workbook.xml.rels"),
    "Relationships",
    "Relationship",
  );

  function takeOptionalPart(type: string): string {
    const relationship = relationships.find(({ Type }) => Type?.endsWith(type));
    return relationship ? takePart(relationship.Target) : "";
  }

  const lookups = {
    sharedStrings: readSharedStrings(takeOptionalPart("/sharedStrings")),
    numberFormats: readNumberFormats(takeOptionalPart("/styles")),
  };
  const sheetElements = listElements(
    takePart("workbook.xml"),
    "sheets",
    "sheet",
  );
  if (sheetElements.length > MAX_SHEET_COUNT) {
    throw new SpreadsheetError("unpackedTooLarge");
  }
  const sheets = sheetElements.map((sheet) => {
    const relationshipId = getRelationshipId(sheet);
    const relationship = relationships.find(({ Id }) => Id === relationshipId);
    return {
      name: decodeOfficeText(sheet.name ?? ""),
      isHidden: (sheet.state ?? "visible") !== "visible",
      ...readWorksheet(takePart(relationship?.Target), lookups),
    };
  });
  return { sheets, legacyEncoding: null };
}
