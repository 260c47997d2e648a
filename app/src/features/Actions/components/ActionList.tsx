import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/common/components/Button";
import { ChipGroup } from "@/common/components/ChipGroup";
import { EmptyState } from "@/common/components/EmptyState";
import { ListControls } from "@/common/components/ListControls";
import { ScreenList } from "@/common/components/ScreenList";
import { SearchField } from "@/common/components/SearchField";
import { matchesSearch } from "@/common/format/matchesSearch";
import { useToday } from "@/common/hooks/useToday";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ActionItem } from "@/database/repositories/actions";

import { useOwnerName } from "../hooks/actionQueries";
import {
  ACTION_FILTERS,
  filterActions,
  type ActionFilter,
} from "../services/filterActions";
import { ActionRow } from "./ActionRow";

export function ActionList({ actions }: { actions: ActionItem[] }): ReactNode {
  const { t } = useTranslation(["actions", "common"]);
  const getOwnerName = useOwnerName();
  const context = { userId: useWorkspace().store.userId, today: useToday() };
  const [filter, setFilter] = useState<ActionFilter>(
    () =>
      ACTION_FILTERS.find(
        (candidate) => filterActions(actions, candidate, context).length > 0,
      ) ?? "mine",
  );
  const [search, setSearch] = useState("");

  const matchingActions = actions.filter((action) => {
    const { finding, audit } = action;
    const texts = [action.action, finding.description, audit.title, audit.site];
    return matchesSearch([...texts, getOwnerName(action)].join(" "), search);
  });

  const controls = (
    <ListControls
      filter={
        <ChipGroup
          label={t("list.filter")}
          isScrollable
          value={filter}
          onChange={setFilter}
          options={ACTION_FILTERS.map((value) => ({
            value,
            label: `${t(`list.filters.${value}`)} ${filterActions(matchingActions, value, context).length}`,
          }))}
        />
      }
      search={
        <SearchField
          label={t("list.search")}
          value={search}
          onChangeText={setSearch}
        />
      }
      style={styles.controls}
    />
  );
  const emptyState =
    search === "" ? (
      <EmptyState icon="check-all" title={t(`list.empty.${filter}`)} />
    ) : (
      <EmptyState icon="magnify" tone="neutral" title={t("list.noMatch")}>
        <Button label={t("common:clearSearch")} onPress={() => setSearch("")} />
      </EmptyState>
    );

  return (
    <ScreenList
      data={filterActions(matchingActions, filter, context)}
      renderItem={({ item }) => <ActionRow action={item} />}
      ListHeaderComponent={controls}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({ controls: { paddingBottom: 12 } });
