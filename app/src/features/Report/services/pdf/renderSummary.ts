import { resultAppearances, severityTones } from "@/common/theme/appearances";
import { lightPalette } from "@/common/theme/palettes";
import { SEVERITIES } from "@/domain/findings";
import type { Progress } from "@/domain/progress";

import {
  ANSWERED_RESULTS,
  type Report,
  type ReportSection,
} from "../reportModel";
import {
  describeClosing,
  formatScore,
  listBackground,
  listFacts,
} from "../reportText";
import { type PdfContext, renderField, renderText } from "./elements";
import { html, type Html } from "./html";

/** The radius of a circle whose circumference is 100. */
const RING_RADIUS = 15.9155;

/** The answered results as consecutive ranges, in percent of all questions. */
function listSegments(progress: Progress) {
  let end = 0;
  return ANSWERED_RESULTS.filter((result) => progress[result] > 0).map(
    (result) => {
      const start = end;
      const length = (progress[result] * 100) / progress.total;
      end += length;
      const { tone } = resultAppearances[result];
      return { start, length, color: lightPalette.tones[tone].chart };
    },
  );
}

function renderRing(progress: Progress, { t }: PdfContext): Html {
  const { total, toDo, percent } = progress;
  const track = { start: 0, length: 100, color: lightPalette.inset };
  const arcs = [track, ...listSegments(progress)].map(
    ({ start, length, color }) =>
      html`<circle
        r="${RING_RADIUS}"
        stroke="${color}"
        stroke-dasharray="${length} 100"
        stroke-dashoffset="${-start}"
      />`,
  );
  return html`<div class="ring">
    <svg viewBox="-18 -18 36 36">
      <g fill="none" stroke-width="3.8" transform="rotate(-90)">${arcs}</g>
    </svg>
    <div>
      <strong>${t("common:percent", { value: percent })}</strong>
      ${t("common:doneOfTotal", { count: total - toDo, total })}
    </div>
  </div>`;
}

function renderBar(progress: Progress): Html {
  const track = { start: 0, length: 100, color: lightPalette.inset };
  return html`<svg class="bar" viewBox="0 0 100 1" preserveAspectRatio="none">
    ${[track, ...listSegments(progress)].map(
      ({ start, length, color }) =>
        html`<rect
          x="${start}"
          width="${length}"
          height="1"
          fill="${color}"
        />`,
    )}
  </svg>`;
}

function renderResults(report: Report, context: PdfContext): Html {
  const { t } = context;
  const { progress, score } = report.audit;
  const renderTile = (label: string, value: string | number, tone: string) =>
    html`<div class="tile ${tone}"><strong>${value}</strong> ${label}</div>`;
  return html`<section class="unbroken">
    <h2>${t("results")}</h2>
    <div class="results">
      ${renderRing(progress, context)}
      <div class="tiles">
        ${ANSWERED_RESULTS.map((result) =>
          renderTile(
            t(`common:result.${result}`),
            progress[result],
            resultAppearances[result].tone,
          ),
        )}
        ${renderTile(t("common:result.none"), progress.toDo, "")}
        ${SEVERITIES.map((severity) =>
          renderTile(
            t(`severityFindings.${severity}`),
            report.severityCounts[severity],
            `outlined ${severityTones[severity]}`,
          ),
        )}
        ${renderTile(t("common:score"), formatScore(score) ?? "–", "outlined primary")}
      </div>
    </div>
  </section>`;
}

function renderSectionRow({ title, progress, score }: ReportSection): Html {
  return html`<tr>
    <td>${renderText(title)}</td>
    <td class="chart">${renderBar(progress)}</td>
    ${ANSWERED_RESULTS.map((result) => html`<td class="count">${progress[result]}</td>`)}
    <td class="count"><b>${formatScore(score) ?? "–"}</b></td>
  </tr>`;
}

function renderSectionScores(report: Report, { t }: PdfContext): Html {
  return html`<section>
    <h2>${t("scoreBySection")}</h2>
    <table>
      <thead>
        <tr>
          <th colspan="2">${t("sheets.section")}</th>
          ${ANSWERED_RESULTS.map(
            (result) =>
              html`<th class="count">${t(`common:result.${result}`)}</th>`,
          )}
          <th class="count">${t("common:score")}</th>
        </tr>
      </thead>
      <tbody>
        ${report.sections.map(renderSectionRow)}
      </tbody>
    </table>
  </section>`;
}

function renderConclusion({ audit }: Report, { t }: PdfContext): Html {
  const conclusion =
    audit.conclusion.trim() === ""
      ? html`<span class="muted">${t("noConclusion")}</span>`
      : renderText(audit.conclusion);
  return html`<section>
    <h2>${t("fields.conclusion")}</h2>
    <p class="conclusion">${conclusion}</p>
    ${
      audit.disagreements.trim() !== "" &&
      renderField({
        label: t("fields.disagreements"),
        value: audit.disagreements,
      })
    }
  </section>`;
}

/** The opening pages: what was audited, the results and the conclusion. */
export function renderSummary(report: Report, context: PdfContext): Html {
  const { t } = context;
  const background = listBackground(report, context);
  return html`<header>
      <div class="masthead">
        <span>${t("documentTitle")}</span>
        <span class="stamp ${report.isDraft ? "warning" : "positive"}">
          ${t(report.isDraft ? "draft" : "final")}
        </span>
      </div>
      <h1>${renderText(report.audit.title)}</h1>
      <p class="muted">${describeClosing(report, context)}</p>
      <div class="facts">${listFacts(report, context).map(renderField)}</div>
    </header>
    ${renderResults(report, context)} ${renderConclusion(report, context)}
    ${
      background.length > 0 &&
      html`<section>
        <h2>${t("background")}</h2>
        ${background.map(renderField)}
      </section>`
    }
    ${renderSectionScores(report, context)}`;
}
