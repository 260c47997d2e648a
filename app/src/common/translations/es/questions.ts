import type { questions as english } from "../en/questions";
import type { Translation } from "../Translation";

export const questions: Translation<typeof english> = {};
