import type { auth as english } from "../en/auth";
import type { Translation } from "../Translation";

export const auth: Translation<typeof english> = {};
