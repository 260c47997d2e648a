import type { ImportPreview } from "@/domain/checklistImport/types";

import { encodeLines, previewFile } from "../../support/spreadsheetFiles";

export const previewLines = (...lines: string[]) =>
  previewFile(encodeLines(...lines));

export const getOutline = ({ sections }: ImportPreview) =>
  sections.map(({ title, questions }) => [
    title,
    ...questions.map(({ text }) => text),
  ]);

export const listQuestions = ({ sections }: ImportPreview) =>
  sections.flatMap(({ questions }) => questions);

export const OUTLINE = [
  ["Workshop", "Are guards fitted?", "Is the floor dry?"],
  ["Yard", "Is the gate locked?"],
];
