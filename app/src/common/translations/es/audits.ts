import type { audits as english } from "../en/audits";
import type { Translation } from "../Translation";

export const audits: Translation<typeof english> = {};
