import type { findings as english } from "../en/findings";
import type { Translation } from "../Translation";

export const findings: Translation<typeof english> = {};
