import { severityTones } from "@/common/theme/appearances";
import type { CorrectiveAction } from "@/domain/records";

import type { Report, ReportFinding } from "../reportModel";
import { describeSubject, listActionTexts } from "../reportText";
import {
  type PdfContext,
  renderBadge,
  renderDetail,
  renderEvidence,
  renderText,
} from "./elements";
import { html, type Html } from "./html";

function renderAction(action: CorrectiveAction, context: PdfContext): Html {
  return html`<div class="action">
    ${listActionTexts(action, context).map(renderDetail)}
  </div>`;
}

function renderFinding(finding: ReportFinding, context: PdfContext): Html {
  const { t } = context;
  const { question, severity } = finding;
  const tone = severityTones[severity];
  const subject = describeSubject(finding, context);
  const clause = question?.clause ?? "";
  return html`<article class="finding ${tone}">
    <h3>
      ${finding.reference}
      ${renderBadge(t(`common:severity.${severity}`), tone)}
      ${clause !== "" && renderBadge(t("common:clause", { clause }), "neutral")}
      ${finding.isRepeat && renderBadge(t("repeat"), "primary")}
    </h3>
    <p class="subject muted">${renderText(subject)}</p>
    <p class="description">${renderText(finding.description)}</p>
    ${renderEvidence(finding.evidence, context)}
    ${finding.actions.map((action) => renderAction(action, context))}
  </article>`;
}

export function renderFindings(report: Report, context: PdfContext): Html {
  const { t } = context;
  const { findings } = report;
  return html`<section>
    <h2>${t("common:findings")}</h2>
    ${findings.length === 0 && html`<p class="muted">${t("noFindings")}</p>`}
    ${findings.map((finding) => renderFinding(finding, context))}
  </section>`;
}
