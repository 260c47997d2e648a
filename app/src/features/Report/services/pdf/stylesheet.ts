import { lightPalette as colors } from "@/common/theme/palettes";
import type { PageLayout } from "@/platform/documents/PdfPlatform";

import { type Html, quoteCssString } from "./html";

const FONT_FAMILY = "-apple-system, Roboto, Helvetica, Arial, sans-serif";

const TONE_RULES = Object.entries(colors.tones).map(
  ([name, { text, container, chart }]) =>
    `.${name} { --text: ${text}; --container: ${container}; --chart: ${chart}; }`,
);

// Content that can span pages uses block layout, because WebKit does not
// fragment flex and grid containers reliably.
const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { color: ${colors.text}; font: 9.5pt/1.45 ${FONT_FAMILY}; overflow-wrap: anywhere; }
b, strong, h2, h3, h4, th { font-weight: 600; }
h1 { font-size: 26pt; font-weight: 300; letter-spacing: -0.4pt; line-height: 1.15; margin: 14pt 0 4pt; }
h2 { color: ${colors.tones.primary.text}; font-size: 13pt; margin-bottom: 7pt; }
h3 { font-size: 10.5pt; }
h4, th { color: ${colors.mutedText}; font-size: 8pt; }
h2, h3, h4, thead, .subject { break-after: avoid; }
article, tr, .unbroken, .action { break-inside: avoid; }
tr:nth-last-child(-n + 2) { break-before: avoid; }
section { margin-top: 18pt; }
.text { white-space: pre-wrap; }
.muted { color: ${colors.mutedText}; }
.field { margin-top: 7pt; }
.detail { font-size: 9pt; margin-top: 3pt; }
.detail b, figcaption b { color: ${colors.mutedText}; margin-right: 2pt; }
.badge { background: var(--container); border-radius: 8pt; color: var(--text); display: inline-block; font-size: 8pt; font-weight: 600; padding: 1.5pt 7pt; }
.badge.outlined { border: 0.75pt solid ${colors.border}; color: ${colors.mutedText}; }

.masthead { align-items: center; border-bottom: 2pt solid ${colors.primary}; color: ${colors.primary}; display: flex; font-size: 11pt; font-weight: 600; justify-content: space-between; padding-bottom: 8pt; }
.stamp { background: var(--container); border-radius: 5pt; color: var(--text); padding: 3pt 12pt; }
.facts { background: ${colors.background}; border: 0.75pt solid ${colors.border}; border-radius: 8pt; display: flex; flex-wrap: wrap; margin-top: 14pt; padding: 4pt 2pt 11pt 13pt; }
.facts .field { padding-right: 11pt; width: 33.33%; }

.results { align-items: center; display: flex; }
.ring { flex: none; height: 108pt; margin-right: 18pt; position: relative; width: 108pt; }
.ring div { color: ${colors.mutedText}; font-size: 7.5pt; left: 14pt; position: absolute; right: 14pt; text-align: center; top: 35pt; }
.ring strong { color: ${colors.text}; display: block; font-size: 20pt; line-height: 1.15; }
.tiles { display: grid; flex: 1; gap: 6pt; grid-template-columns: repeat(4, 1fr); }
.tile { background: var(--container, ${colors.inset}); border-radius: 7pt; color: var(--text, ${colors.mutedText}); font-size: 8pt; padding: 8pt 9pt; }
.tile.outlined { background: none; border: 0.75pt solid ${colors.border}; color: ${colors.mutedText}; }
.tile strong { color: var(--text); display: block; font-size: 15pt; line-height: 1.25; white-space: nowrap; }
.conclusion { font-size: 10.5pt; }

table { border-collapse: collapse; width: 100%; }
th, td { border-bottom: 0.75pt solid ${colors.border}; padding: 4pt 0; text-align: left; }
.count { padding-left: 8pt; text-align: right; white-space: nowrap; width: 50pt; }
.count:last-child { padding-left: 16pt; }
.chart { padding-left: 10pt; width: 110pt; }
.bar { border-radius: 3pt; display: block; height: 6pt; width: 100pt; }

.finding { border-left: 2.5pt solid var(--chart); margin-bottom: 14pt; padding: 1pt 0 2pt 12pt; }
.finding .badge { margin-left: 3pt; vertical-align: 0.5pt; }
.subject { font-size: 8.5pt; margin-top: 4pt; }
.description { font-size: 10pt; margin-top: 3pt; }
.action { background: ${colors.inset}; border-radius: 6pt; margin-top: 8pt; padding: 4pt 10pt 7pt; }

.photos { clear: both; font-size: 0; }
figure { break-inside: avoid; display: inline-block; font-size: 8pt; padding: 7pt 7pt 0 0; vertical-align: top; width: 33.33%; }
.finding figure { width: 50%; }
.frame { align-items: center; background: ${colors.inset}; border-radius: 5pt; color: ${colors.mutedText}; display: flex; height: 114pt; justify-content: center; overflow: hidden; text-align: center; }
.finding .frame { height: 180pt; }
.frame img { height: 100%; object-fit: contain; width: 100%; }
.frame span { padding: 10pt; }
figcaption { margin-top: 3pt; }

.band { background: ${colors.tones.primary.container}; border-radius: 5pt; color: ${colors.tones.primary.text}; display: flex; font-size: 10pt; justify-content: space-between; margin-top: 10pt; padding: 5pt 9pt; }
.band .score { flex: none; padding-left: 12pt; }
.question { border-bottom: 0.75pt solid ${colors.border}; display: flow-root; padding: 5pt 0 5pt 32pt; }
.question > p { margin-right: 112pt; }
.number { color: ${colors.mutedText}; float: left; margin-left: -23pt; }
.answer { float: right; font-size: 8.5pt; white-space: nowrap; }
.answer .badge { margin-left: 4pt; min-width: 52pt; text-align: center; }
.attributes { color: ${colors.mutedText}; font-size: 8pt; }

.signature { break-inside: avoid; display: inline-block; margin-bottom: 10pt; padding-right: 14pt; vertical-align: top; width: 33.33%; }
.signature img { border-bottom: 0.75pt solid ${colors.mutedText}; display: block; height: 72pt; margin-bottom: 4pt; object-fit: contain; width: 100%; }
footer { border-top: 0.75pt solid ${colors.border}; font-size: 8.5pt; margin-top: 8pt; }
.hash { font-family: Menlo, monospace; font-size: 8pt; }
`;

/** Engines without page-margin boxes, such as WebKit, omit the page footer. */
export function renderStyleElement(
  { width, height, margin }: PageLayout,
  footerText: string,
): Html {
  const footerStyle = `color: ${colors.mutedText}; font: 7.5pt ${FONT_FAMILY};`;
  const pageRule = `@page {
  size: ${width}pt ${height}pt;
  margin: ${margin}pt;
  @bottom-left { content: ${quoteCssString(footerText)}; ${footerStyle} }
  @bottom-right { content: counter(page) " / " counter(pages); ${footerStyle} }
}`;
  const rules = [pageRule, ...TONE_RULES, CONTENT_RULES].join("\n");
  return { markup: `<style>${rules}</style>` };
}
