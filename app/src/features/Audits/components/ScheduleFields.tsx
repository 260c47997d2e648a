import type { ReactNode } from "react";
import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/common/components/Card";
import { Chip } from "@/common/components/Chip";
import { DateField } from "@/common/components/DateField";
import { FormTextField } from "@/common/components/FormTextField";
import { Column, Row } from "@/common/components/Stack";
import { matchesSearch } from "@/common/format/matchesSearch";
import { useAudits } from "@/common/hooks/auditQueries";
import { listSites } from "@/domain/previousAudit";
import { TEXT_LIMITS } from "@/domain/text";

import { moveDates, type AuditFormValues } from "../services/auditForm";

const MAX_SITE_SUGGESTIONS = 5;

export function ScheduleFields(): ReactNode {
  const { t } = useTranslation("audits");
  const { control, getValues, setValue } = useFormContext<AuditFormValues>();
  const typedSite = useWatch({ control, name: "site" });
  const start = useController({ control, name: "startDate" });
  const end = useController({ control, name: "endDate" });
  const suggestedSites = listSites(useAudits().data ?? [])
    .filter((site) => site !== typedSite && matchesSearch(site, typedSite))
    .slice(0, MAX_SITE_SUGGESTIONS);

  function changeStartDate(startDate: string): void {
    const { endDate } = moveDates(getValues(), startDate);
    start.field.onChange(startDate);
    end.field.onChange(endDate);
  }

  return (
    <Card gap={16}>
      <Column gap={4}>
        <FormTextField
          control={control}
          name="site"
          label={t("form.site")}
          maxLength={TEXT_LIMITS.name}
        />
        <Row wrap style={styles.suggestions}>
          {suggestedSites.map((site) => (
            <Chip
              key={site}
              role="button"
              icon="map-marker-outline"
              label={site}
              isSelected={false}
              onPress={() => setValue("site", site, { shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <Row gap={12} align="flex-start">
        <Column fill>
          <DateField
            label={t("form.startDate")}
            value={start.field.value}
            onChange={changeStartDate}
          />
        </Column>
        <Column fill>
          <DateField
            label={t("form.endDate")}
            value={end.field.value}
            onChange={end.field.onChange}
            error={end.fieldState.error?.message}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
