import * as fc from "fast-check";

import { parseRequiredText, parseText, sanitizeText } from "@/domain/text";

import { SEEDED } from "../support/property";

const codeUnits = fc.string({
  unit: fc.constantFrom("\0", "\uD83D", "\uDE00", "a", "é"),
});

test("sanitized text has no U+0000 and survives UTF-8", async () => {
  await fc.assert(
    fc.property(codeUnits, (text) => {
      const sanitized = sanitizeText(text);

      expect(sanitized).not.toContain("\0");
      expect(Buffer.from(sanitized).toString()).toBe(sanitized);
    }),
    SEEDED,
  );
});

test("sanitizing leaves well-formed text unchanged", async () => {
  await fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(sanitizeText(text)).toBe(text);
    }),
    SEEDED,
  );
});

test("a limit counts code points", () => {
  expect(parseText("note", "😀😀", 2)).toBe("😀😀");
  expect(() => parseText("note", "😀😀a", 2)).toThrow("exceeds 2 code points");
});

test("required text may not be only white space", () => {
  expect(() => parseRequiredText("title", " \0\n", 10)).toThrow("is empty");
});
