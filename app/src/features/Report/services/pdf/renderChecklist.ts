import { resultAppearances } from "@/common/theme/appearances";

import type { Report, ReportQuestion, ReportSection } from "../reportModel";
import {
  describeAttributes,
  formatQuestionScore,
  formatScore,
} from "../reportText";
import {
  type PdfContext,
  renderBadge,
  renderDetail,
  renderEvidence,
  renderText,
} from "./elements";
import { html, type Html } from "./html";

function renderQuestion(question: ReportQuestion, context: PdfContext): Html {
  const { t } = context;
  const { result, note } = question.answer;
  const attributes = describeAttributes(question, context);
  return html`<article class="question">
    <span class="number">${question.number}</span>
    <div class="answer">
      <span class="muted">${formatQuestionScore(question)}</span>
      ${renderBadge(
        t(`common:result.${result}`),
        result === "none" ? "outlined" : resultAppearances[result].tone,
      )}
    </div>
    <p>${renderText(question.text)}</p>
    ${attributes !== "" && html`<p class="attributes">${attributes}</p>`}
    ${
      note.trim() !== "" &&
      renderDetail({ label: t("sheets.note"), value: note })
    }
    ${renderEvidence(question.evidence, context)}
  </article>`;
}

function renderSection(section: ReportSection, context: PdfContext): Html {
  return html`<h3 class="band">
      ${renderText(section.title)}
      <span class="score">${formatScore(section.score)}</span>
    </h3>
    ${section.questions.map((question) => renderQuestion(question, context))}`;
}

export function renderChecklist(report: Report, context: PdfContext): Html {
  const { t } = context;
  const { sections, generalEvidence } = report;
  return html`<section>
    <h2>${t("checklist")}</h2>
    ${sections.map((section) => renderSection(section, context))}
    ${
      generalEvidence.length > 0 &&
      html`<h3 class="band">${t("generalEvidence")}</h3>
        <article class="question">
          ${renderEvidence(generalEvidence, context)}
        </article>`
    }
  </section>`;
}
