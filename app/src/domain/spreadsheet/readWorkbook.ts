import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

import { readDelimitedText } from "./readDelimitedText";
import { readXlsx } from "./readXlsx";
import {
  MAX_FILE_BYTES,
  SpreadsheetError,
  type LegacyEncoding,
  type Workbook,
} from "./workbook";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function readByContent(bytes: Uint8Array, encoding: LegacyEncoding): Workbook {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readXlsx(bytes);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    // An encrypted XLSX file uses the XLS container, with this stream name.
    const isEncrypted = legacyHookDecode(bytes, "utf-16le").includes(
      "EncryptedPackage",
    );
    throw new SpreadsheetError(isEncrypted ? "encrypted" : "legacyExcel");
  }
  return readDelimitedText(bytes, encoding);
}

/**
 * Reads a CSV, TSV or XLSX file, identified by its content, and omits empty
 * sheets. `legacyEncoding` applies only to text that is not Unicode.
 *
 * @throws SpreadsheetError
 */
export function readWorkbook(
  bytes: Uint8Array,
  legacyEncoding: LegacyEncoding = "windows-1252",
): Workbook {
  if (bytes.length > MAX_FILE_BYTES) throw new SpreadsheetError("tooLarge");
  const workbook = readByContent(bytes, legacyEncoding);
  const sheets = workbook.sheets.filter((sheet) => sheet.rows.length > 0);
  if (sheets.length === 0) throw new SpreadsheetError("empty");
  return { ...workbook, sheets };
}
