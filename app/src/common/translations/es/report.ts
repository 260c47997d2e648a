import type { report as english } from "../en/report";
import type { Translation } from "../Translation";

export const report: Translation<typeof english> = {};
