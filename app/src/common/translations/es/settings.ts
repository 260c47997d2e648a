import type { settings as english } from "../en/settings";
import type { Translation } from "../Translation";

export const settings: Translation<typeof english> = {};
