import type { evidence as english } from "../en/evidence";
import type { Translation } from "../Translation";

export const evidence: Translation<typeof english> = {};
