import type { ToneName } from "@/common/theme/palettes";
import type { Language } from "@/domain/records";
import type { PageLayout } from "@/platform/documents/PdfPlatform";

import type { ReportEvidence } from "../reportModel";
import {
  getEvidenceLabel,
  getEvidenceText,
  joinParts,
  type LabeledText,
  type TextContext,
} from "../reportText";
import { html, type Html } from "./html";
import type { PhotoContents } from "./readPhotos";

export interface PdfContext extends TextContext {
  photos: PhotoContents;
  layout: PageLayout;
  language: Language;
}

/** A user's text, with its line breaks and its own writing direction. */
export function renderText(text: string): Html {
  return html`<bdi class="text">${text}</bdi>`;
}

export function renderBadge(label: string, tone: ToneName | "outlined"): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderField({ label, value }: LabeledText): Html {
  return html`<div class="field">
    <h4>${label}</h4>
    <p>${renderText(value)}</p>
  </div>`;
}

export function renderDetail({ label, value }: LabeledText): Html {
  return html`<p class="detail"><b>${label}</b> ${renderText(value)}</p>`;
}

function renderPhoto(photo: ReportEvidence, context: PdfContext): Html {
  const label = getEvidenceLabel(photo, context);
  const base64 = context.photos.get(photo.id);
  const content =
    base64 === undefined
      ? html`<span>${context.t("evidence.missing")}</span>`
      : html`<img alt="${label}" src="data:image/jpeg;base64,${base64}" />`;
  return html`<figure>
    <div class="frame">${content}</div>
    <figcaption><b>${label}</b> ${renderText(photo.caption)}</figcaption>
  </figure>`;
}

function renderEvidenceLine(item: ReportEvidence, context: PdfContext): Html {
  const { kind, shownWith } = item;
  const crossReference =
    kind === "photo" &&
    shownWith !== null &&
    context.t("evidence.shownWith", { reference: shownWith });
  return renderDetail({
    label: getEvidenceLabel(item, context),
    value: joinParts([getEvidenceText(item), crossReference]),
  });
}

/** A photo is embedded where it first appears, and cited by number after. */
export function renderEvidence(
  evidence: ReportEvidence[],
  context: PdfContext,
): Html {
  const isEmbedded = ({ kind, shownWith }: ReportEvidence) =>
    kind === "photo" && shownWith === null;
  const lines = evidence
    .filter((item) => !isEmbedded(item))
    .map((item) => renderEvidenceLine(item, context));
  const photos = evidence
    .filter(isEmbedded)
    .map((photo) => renderPhoto(photo, context));
  return html`${lines}
  ${photos.length > 0 && html`<div class="photos">${photos}</div>`}`;
}
