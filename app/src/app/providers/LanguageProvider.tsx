import i18next from "i18next";
import { useLayoutEffect, useMemo, type ReactNode } from "react";

import { createFormatter } from "@/common/format/createFormatter";
import { FormatterContext } from "@/common/hooks/useFormatter";
import { usePreference, useServices } from "@/common/hooks/useServices";

export function LanguageProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const preference = usePreference("language");
  const deviceLocale = useServices().core.device.getLocale();
  const deviceLanguage = deviceLocale.startsWith("es") ? "es" : "en";
  const language = preference === "system" ? deviceLanguage : preference;
  // The device's region decides the date format only for its own language.
  const locale = deviceLocale.startsWith(language) ? deviceLocale : language;

  useLayoutEffect(() => {
    void i18next.changeLanguage(language);
  }, [language]);

  const formatter = useMemo(
    () => createFormatter(locale, i18next.getFixedT(language)),
    [language, locale],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
