import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { ScreenList } from "@/common/components/ScreenList";
import { SearchField } from "@/common/components/SearchField";
import { Column, Row } from "@/common/components/Stack";
import { matchesSearch } from "@/common/format/matchesSearch";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { useTheme } from "@/common/theme/theme";

import { SystemList } from "../components/SystemList";
import { TemplateRow } from "../components/TemplateRow";
import {
  listTemplateEntries,
  type TemplateEntry,
} from "../services/templateEntries";
import { usePaneStyles } from "../styles/usePaneStyles";

function TemplateList({ entries }: { entries: TemplateEntry[] }): ReactNode {
  const { t } = useTranslation("templates");
  const navigation = useAppNavigation();
  const styles = usePaneStyles();
  const [search, setSearch] = useState("");

  if (entries.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <EmptyState
          icon="format-list-checks"
          title={t("empty.title")}
          message={t("empty.message")}
        >
          <Button
            variant="tonal"
            icon="file-import-outline"
            label={t("import.title")}
            onPress={() => navigation.navigate("TemplateImport")}
          />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <>
      <SearchField
        label={t("search")}
        value={search}
        onChangeText={setSearch}
      />
      <ScreenList
        data={entries.filter(({ name }) => matchesSearch(name, search))}
        renderItem={({ item }) => <TemplateRow entry={item} />}
        ListEmptyComponent={
          <EmptyState icon="magnify" tone="neutral" title={t("noMatches")} />
        }
      />
    </>
  );
}

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation("templates");
  const { company } = useWorkspace();
  const { isLarge, isPhone } = useTheme();
  const styles = usePaneStyles();
  const navigation = useAppNavigation();
  const query = useStoreQuery({
    key: ["templateEntries"],
    entities: ["templates", "audits", "drafts"],
    read: listTemplateEntries,
  });

  const actions = (
    <>
      {!isLarge && (
        <Button
          icon="shape-outline"
          label={t("systems.shortTitle")}
          accessibilityLabel={t("systems.title")}
          onPress={() => navigation.navigate("ManagementSystems")}
        />
      )}
      <Button
        icon="file-import-outline"
        label={t("startImport")}
        onPress={() => navigation.navigate("TemplateImport")}
      />
      <Button
        variant="primary"
        icon="plus"
        label={t("create")}
        isLabelHidden={isPhone}
        onPress={() => navigation.navigate("TemplateEditor")}
      />
    </>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t("title")}
      eyebrow={company.name}
      actions={actions}
    >
      <Row fill gap={20} align="stretch">
        <Column fill gap={12}>
          <QueryView query={query}>
            {(entries) => <TemplateList entries={entries} />}
          </QueryView>
        </Column>
        {/* Hidden, not unmounted: rotation must not close its dialog. */}
        <Column style={[styles.sidePane, !isLarge && styles.hidden]}>
          <ScrollView contentContainerStyle={styles.panes}>
            <SystemList title={t("systems.title")} />
          </ScrollView>
        </Column>
      </Row>
    </Screen>
  );
}
