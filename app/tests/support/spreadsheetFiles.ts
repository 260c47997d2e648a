import { strToU8, zipSync } from "fflate";

import { previewImport } from "@/domain/checklistImport/previewImport";
import {
  proposeMapping,
  proposeSheet,
} from "@/domain/checklistImport/proposeMapping";
import { readWorkbook } from "@/domain/spreadsheet/readWorkbook";

export function encodeLines(...lines: string[]) {
  return strToU8(lines.join("\n"));
}

/** Builds an XLSX file around the content of one `worksheet` element. */
export function createXlsx(
  worksheet: string,
  { sharedStrings = "", styles = "" } = {},
) {
  return zipSync({
    "xl/workbook.xml": strToU8(
      '<workbook><sheets><sheet name="Checklist" r:id="a"/></sheets></workbook>',
    ),
    "xl/_rels/workbook.xml.rels": strToU8(`<Relationships>
      <Relationship Id="a" Type="x/worksheet" Target="/xl/sheet.xml"/>
      <Relationship Id="b" Type="x/sharedStrings" Target="strings.xml"/>
      <Relationship Id="c" Type="x/styles" Target="styles.xml"/>
    </Relationships>`),
    "xl/sheet.xml": strToU8(`<worksheet>${worksheet}</worksheet>`),
    "xl/strings.xml": strToU8(`<sst>${sharedStrings}</sst>`),
    "xl/styles.xml": strToU8(`<styleSheet>${styles}</styleSheet>`),
  });
}

/** Previews `bytes` with the proposed sheet and mapping. */
export function previewFile(bytes: Uint8Array) {
  const workbook = readWorkbook(bytes);
  const sheet = proposeSheet(workbook);
  return previewImport(
    { workbook, sheet, mapping: proposeMapping(sheet) },
    "General",
  );
}
