import type { insights as english } from "../en/insights";
import type { Translation } from "../Translation";

export const insights: Translation<typeof english> = {};
