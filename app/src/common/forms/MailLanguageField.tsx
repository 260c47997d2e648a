import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/common/components/ChipGroup";
import { Field } from "@/common/components/Field";
import type { Language } from "@/domain/records";

interface MailLanguageFieldProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function MailLanguageField(props: MailLanguageFieldProps): ReactNode {
  const { t } = useTranslation("settings");
  return (
    <Field label={t("language.mail")}>
      <ChipGroup
        {...props}
        label={t("language.mail")}
        options={[
          { value: "en", label: t("language.en") },
          { value: "es", label: t("language.es") },
        ]}
      />
    </Field>
  );
}
