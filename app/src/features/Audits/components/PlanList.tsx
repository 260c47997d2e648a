import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { ChipGroup } from "@/common/components/ChipGroup";
import { EmptyState } from "@/common/components/EmptyState";
import { Icon } from "@/common/components/Icon";
import { ListControls } from "@/common/components/ListControls";
import { QueryView } from "@/common/components/QueryView";
import { ScreenList } from "@/common/components/ScreenList";
import { SearchField } from "@/common/components/SearchField";
import { Column, Row } from "@/common/components/Stack";
import { Text } from "@/common/components/Text";
import { useMemberName, useSystems } from "@/common/hooks/companyQueries";
import { categoryIcons } from "@/common/theme/appearances";
import { useTheme } from "@/common/theme/theme";
import type { AuditSummary } from "@/database/repositories/auditQueries";

import {
  buildPlanItems,
  filterByStatus,
  searchAudits,
  type PlanItem,
  type StatusFilter,
} from "../services/planItems";
import { AuditRow } from "./AuditRow";

const OVERVIEW_CLOSED_COUNT = 1;
const FILTERS: StatusFilter[] = [
  "all",
  "planned",
  "in_progress",
  "completed",
  "closed",
];

export function PlanList({ audits }: { audits: AuditSummary[] }): ReactNode {
  const { t } = useTranslation(["audits", "common"]);
  const { colors, isPhone } = useTheme();
  const systemsQuery = useSystems();
  const getMemberName = useMemberName();
  const [filter, setFilter] = useState<StatusFilter>("all");
  const [search, setSearch] = useState("");
  const isOverview = filter === "all" && search === "";
  const matchingAudits = searchAudits(audits, search);

  function renderItem({ item }: { item: PlanItem }) {
    if (item.kind === "audit") {
      return (
        <AuditRow
          audit={item.audit}
          isFirst={item.isFirst}
          isLast={item.isLast}
          getMemberName={getMemberName}
        />
      );
    }
    return (
      <Row style={styles.systemHeader}>
        <Icon
          name={categoryIcons[item.system?.category ?? "other"]}
          size={20}
          color={colors.primary}
        />
        <Text role="heading" variant="heading">
          {item.system?.name ?? t("plan.otherSystem")}
        </Text>
        <Column fill>
          {!isPhone && (
            <Text variant="caption" tone="muted">
              {t("plan.auditCount", { count: item.auditCount })}
            </Text>
          )}
        </Column>
        {item.hiddenCount > 0 && (
          <Button
            variant="text"
            label={t("plan.olderAudits", { count: item.hiddenCount })}
            onPress={() => setFilter("closed")}
          />
        )}
      </Row>
    );
  }

  const controls = (
    <ListControls
      filter={
        <ChipGroup
          label={t("plan.filter")}
          isScrollable
          value={filter}
          onChange={setFilter}
          options={FILTERS.map((value) => ({
            value,
            label: `${value === "all" ? t("plan.all") : t(`common:status.${value}`)} ${filterByStatus(matchingAudits, value).length}`,
          }))}
        />
      }
      search={
        <SearchField
          label={t("plan.search")}
          value={search}
          onChangeText={setSearch}
        />
      }
    />
  );
  const noMatch = (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t("plan.noMatchTitle")}
      message={t("plan.noMatchMessage")}
    >
      <Button
        label={t("plan.showAll")}
        onPress={() => {
          setFilter("all");
          setSearch("");
        }}
      />
    </EmptyState>
  );

  return (
    <QueryView query={systemsQuery}>
      {(systems) => (
        <ScreenList
          data={buildPlanItems(
            filterByStatus(matchingAudits, filter),
            systems,
            isOverview ? OVERVIEW_CLOSED_COUNT : Infinity,
          )}
          renderItem={renderItem}
          getItemType={({ kind }) => kind}
          ListHeaderComponent={controls}
          ListEmptyComponent={noMatch}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  systemHeader: { minHeight: 52, paddingVertical: 4 },
});
