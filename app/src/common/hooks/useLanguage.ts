import { useTranslation } from "react-i18next";

import type { Language } from "@/domain/records";

/** The language that the app is displayed in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language === "es" ? "es" : "en";
}
