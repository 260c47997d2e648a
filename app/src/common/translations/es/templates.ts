import type { templates as english } from "../en/templates";
import type { Translation } from "../Translation";

import { checklistImport } from "./checklistImport";

export const templates: Translation<typeof english> = {
  import: checklistImport,
};
