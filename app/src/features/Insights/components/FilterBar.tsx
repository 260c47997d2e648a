import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import type { IconName } from "@/common/components/Icon";
import { OptionDialog, type Option } from "@/common/components/OptionDialog";
import { Row } from "@/common/components/Stack";
import { useSystems } from "@/common/hooks/companyQueries";
import { categoryIcons } from "@/common/theme/appearances";
import { useTheme } from "@/common/theme/theme";
import { radii } from "@/common/theme/tokens";
import type { InsightFilter, Period } from "@/domain/insights";

import { useFilterLabels } from "../hooks/useFilterLabels";

const PERIODS: Period[] = [
  "last3Months",
  "last12Months",
  "thisYear",
  "lastYear",
];

interface FilterButtonProps<Value extends string> {
  name: string;
  icon: IconName;
  valueLabel: string;
  /** The label of the option that sets `value` to null. */
  allLabel: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

function FilterButton<Value extends string>({
  name,
  icon,
  valueLabel,
  allLabel,
  options,
  value,
  onChange,
}: FilterButtonProps<Value>): ReactNode {
  const { t } = useTranslation("insights");
  const { colors, isPhone } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant={value === null ? "outlined" : "tonal"}
        icon={icon}
        trailingIcon={isPhone ? undefined : "chevron-down"}
        isLabelHidden={isPhone && value === null}
        label={valueLabel}
        accessibilityLabel={t("filter.label", { name, value: valueLabel })}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          value !== null && { borderColor: colors.primary },
        ]}
      />
      {isOpen && (
        <OptionDialog<Value | "">
          title={name}
          options={[{ value: "", label: allLabel }, ...options]}
          value={value ?? ""}
          onChange={(choice) => onChange(choice === "" ? null : choice)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FilterBarProps {
  filter: InsightFilter;
  sites: string[];
  onChange: (filter: InsightFilter) => void;
}

export function FilterBar({
  filter,
  sites,
  onChange,
}: FilterBarProps): ReactNode {
  const { t } = useTranslation("insights");
  const systems = useSystems().data ?? [];
  const labels = useFilterLabels(filter);
  return (
    <Row wrap style={styles.bar}>
      <FilterButton
        name={t("filter.period")}
        icon="calendar-range-outline"
        valueLabel={labels.period}
        allLabel={t("filter.allTime")}
        options={PERIODS.map((value) => ({
          value,
          label: t(`filter.periods.${value}`),
        }))}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
      <FilterButton
        name={t("filter.system")}
        icon="certificate-outline"
        valueLabel={labels.systemId}
        allLabel={t("filter.allSystems")}
        options={systems.map(({ id, name, category }) => ({
          value: id,
          label: name,
          icon: categoryIcons[category],
        }))}
        value={filter.systemId}
        onChange={(systemId) => onChange({ ...filter, systemId })}
      />
      <FilterButton
        name={t("filter.site")}
        icon="map-marker-outline"
        valueLabel={labels.site}
        allLabel={t("filter.allSites")}
        options={sites.map((site) => ({ value: site, label: site }))}
        value={filter.site}
        onChange={(site) => onChange({ ...filter, site })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1 },
  button: { borderRadius: radii.full },
});
