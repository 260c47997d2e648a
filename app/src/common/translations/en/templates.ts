import { checklistImport } from "./checklistImport";

export const templates = { import: checklistImport };
