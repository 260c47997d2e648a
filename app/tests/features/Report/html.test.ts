import { html, quoteCssString } from "@/features/Report/services/pdf/html";

test("a value cannot open an element or end an attribute", () => {
  expect(html`${`<b a="1" b='2'>&`}`.markup).toBe(
    "&#60;b a=&#34;1&#34; b=&#39;2&#39;&#62;&#38;",
  );
});

test("nested templates are escaped once", () => {
  expect(html`${[html`<i>${"&"}</i>`, false, null, 0]}`.markup).toBe(
    "<i>&#38;</i>0",
  );
});

test("a CSS string cannot end itself or its style element", () => {
  expect(quoteCssString('"\\\n</style>')).toBe('"\\22 \\5c \\a \\3c /style>"');
});
