import type { templates as english } from "../en/templates";
import type { Translation } from "../Translation";

export const templates: Translation<typeof english> = {};
