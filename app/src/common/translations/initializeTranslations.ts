// Hermes has no Intl.PluralRules.
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/es.js";

import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import {
  en as englishCalendar,
  es as spanishCalendar,
  registerTranslation,
} from "react-native-paper-dates";

import { english } from "./en";
import { spanish } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export function initializeTranslations(): void {
  registerTranslation("en", englishCalendar);
  registerTranslation("es", spanishCalendar);
  void i18next.use(initReactI18next).init({
    lng: "en",
    // Spanish has a "many" plural for millions, which uses the English text.
    fallbackLng: "en",
    defaultNS: "common",
    resources: { en: english, es: spanish },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}
