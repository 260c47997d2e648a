import { useState, type ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { FormTextField } from "@/common/components/FormTextField";
import { Icon } from "@/common/components/Icon";
import { ListRow } from "@/common/components/ListRow";
import { BACKGROUND_FIELDS } from "@/domain/auditFields";
import { TEXT_LIMITS } from "@/domain/text";

import type { AuditFormValues } from "../services/auditForm";

export function OptionalFields(): ReactNode {
  const { t } = useTranslation("audits");
  const { control, getValues } = useFormContext<AuditFormValues>();
  const [isExpanded, setIsExpanded] = useState(() =>
    BACKGROUND_FIELDS.some((name) => getValues(name) !== ""),
  );
  if (!isExpanded) {
    return (
      <Card isFlush>
        <ListRow
          title={t("form.moreDetails")}
          description={t("form.moreDetailsHint")}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }
  return (
    <Card title={t("form.moreDetails")} gap={16}>
      {BACKGROUND_FIELDS.map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`form.${name}`)}
          multiline
          maxLength={TEXT_LIMITS.longText}
        />
      ))}
    </Card>
  );
}
