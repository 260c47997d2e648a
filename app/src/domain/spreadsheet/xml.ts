import { Parser } from "htmlparser2";

import { SpreadsheetError } from "./workbook";

const MAX_DEPTH = 64;

export type XmlAttributes = Partial<Record<string, string>>;

/** Element names are passed without their namespace prefix. */
interface XmlVisitor {
  onOpen?(name: string, attributes: XmlAttributes, parentName?: string): void;
  onText?(text: string, name?: string, parentName?: string): void;
  onClose?(name: string): void;
}

function removePrefix(name: string): string {
  return name.slice(name.indexOf(":") + 1);
}

/** Streams `xml` to `visitor`. Document type entities are never expanded. */
export function visitXml(xml: string, visitor: XmlVisitor): void {
  const openNames: string[] = [];
  const parser = new Parser(
    {
      onopentag(qualifiedName, attributes) {
        const name = removePrefix(qualifiedName);
        visitor.onOpen?.(name, attributes, openNames.at(-1));
        openNames.push(name);
        if (openNames.length > MAX_DEPTH) throw new SpreadsheetError("damaged");
      },
      ontext(text) {
        visitor.onText?.(text, openNames.at(-1), openNames.at(-2));
      },
      onclosetag(qualifiedName) {
        openNames.pop();
        visitor.onClose?.(removePrefix(qualifiedName));
      },
    },
    { xmlMode: true },
  );
  parser.write(xml);
  // The parser would close the elements of a truncated part without an error.
  if (openNames.length > 0) throw new SpreadsheetError("damaged");
  parser.end();
}

/** Lists the attributes of each `name` element directly in `parentName`. */
export function listElements(
  xml: string,
  parentName: string,
  name: string,
): XmlAttributes[] {
  const elements: XmlAttributes[] = [];
  visitXml(xml, {
    onOpen(actualName, attributes, actualParentName) {
      if (actualName === name && actualParentName === parentName) {
        elements.push(attributes);
      }
    },
  });
  return elements;
}

/** Decodes the `_xHHHH_` notation of Office Open XML strings. */
export function decodeOfficeText(text: string): string {
  return text.replace(/_x([\dA-Fa-f]{4})_/g, (_match, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

/** Escapes `text` for an element or attribute of Office Open XML. */
export function encodeOfficeText(text: string): string {
  return text
    .replace(
      /_(?=x[\dA-Fa-f]{4})|[^\P{Cc}\t\n]|[\uFFFE\uFFFF]/gu,
      (match) => `_x${match.charCodeAt(0).toString(16).padStart(4, "0")}_`,
    )
    .replace(/[&<>"]/g, (match) => `&#${match.charCodeAt(0)};`);
}
