import type { Report, ReportSignature } from "../reportModel";
import { describeClosing, joinParts, listReopenings } from "../reportText";
import {
  type PdfContext,
  renderBadge,
  renderField,
  renderText,
} from "./elements";
import { html, type Html } from "./html";
import { renderChecklist } from "./renderChecklist";
import { renderFindings } from "./renderFindings";
import { renderSummary } from "./renderSummary";
import { renderStyleElement } from "./stylesheet";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const MAX_FOOTER_TITLE_LENGTH = 48;

function renderSignature(
  signature: ReportSignature,
  { t, formatter }: PdfContext,
): Html {
  return html`<div class="signature">
    <img alt="" src="data:image/png;base64,${signature.imagePngBase64}" />
    <p><b>${renderText(signature.operatorName)}</b></p>
    <p>${renderText(signature.operatorRole)}</p>
    <p class="muted">${formatter.formatDateTime(signature.signedAt)}</p>
    ${signature.isOutdated && renderBadge(t("signatures.outdated"), "warning")}
  </div>`;
}

function renderAttestation(report: Report, context: PdfContext): Html {
  const { t } = context;
  const { audit, signatures } = report;
  const subject = joinParts([
    audit.title,
    audit.site,
    context.formatter.formatDateRange(audit.startDate, audit.endDate),
  ]);
  return html`<section class="unbroken">
    <h2>${t("signatures.title")}</h2>
    <div>
      ${
        signatures.length === 0 &&
        html`<p class="muted">${t("signatures.none")}</p>`
      }
      ${signatures.map((signature) => renderSignature(signature, context))}
    </div>
    <footer>
      ${renderField({ label: t("documentTitle"), value: subject })}
      ${listReopenings(report, context).map(renderField)}
      ${renderField({
        label: t("status"),
        value: describeClosing(report, context),
      })}
      ${renderField({ label: t("sampling"), value: t("samplingStatement") })}
      <div class="field">
        <h4>${t("contentHash")}</h4>
        <p class="hash">${report.contentHash}</p>
      </div>
    </footer>
  </section>`;
}

function getFooterText({ audit, isDraft }: Report, { t }: PdfContext): string {
  const characters = Array.from(audit.title);
  const title =
    characters.length > MAX_FOOTER_TITLE_LENGTH
      ? `${characters.slice(0, MAX_FOOTER_TITLE_LENGTH).join("")}…`
      : audit.title;
  return joinParts([isDraft && t("draft"), title]);
}

/** Returns the report as one self-contained page, ready to be paginated. */
export function renderReportHtml(report: Report, context: PdfContext): string {
  return html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="${CONTENT_SECURITY_POLICY}"
        />
        <title>${report.audit.title}</title>
        ${renderStyleElement(context.layout, getFooterText(report, context))}
      </head>
      <body>
        ${renderSummary(report, context)} ${renderFindings(report, context)}
        ${renderChecklist(report, context)}
        ${renderAttestation(report, context)}
      </body>
    </html>`.markup;
}
