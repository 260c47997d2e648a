import type { actions as english } from "../en/actions";
import type { Translation } from "../Translation";

export const actions: Translation<typeof english> = {};
