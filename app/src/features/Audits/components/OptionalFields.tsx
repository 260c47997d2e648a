import { useState, type ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Card } from "@/common/components/Card";
import { FormTextField } from "@/common/components/FormTextField";
import { Icon } from "@/common/components/Icon";
import { ListRow } from "@/common/components/ListRow";
import { TEXT_LIMITS } from "@/domain/text";

import type { AuditFormValues } from "../services/auditForm";

const FIELD_NAMES = [
  "objectives",
  "scope",
  "criteria",
  "participants",
] as const;

export function OptionalFields(): ReactNode {
  const { t } = useTranslation("audits");
  const { control, getValues } = useFormContext<AuditFormValues>();
  const [isExpanded, setIsExpanded] = useState(() =>
    FIELD_NAMES.some((name) => getValues(name) !== ""),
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
      {FIELD_NAMES.map((name) => (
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
