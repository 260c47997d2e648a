/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.markup;
  return String(value).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes every value other than `Html`. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  const parts = strings.map(
    (part, index) => part + serializeValue(values[index] ?? null),
  );
  return { markup: parts.join("") };
}

/** Returns a CSS string literal that cannot end its rule or its element. */
export function quoteCssString(text: string): string {
  const escaped = text.replace(
    /["\\<\p{Cc}]/gu,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escaped}"`;
}
