import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Banner } from "@/common/components/Banner";
import { EmptyState } from "@/common/components/EmptyState";
import { ListRow } from "@/common/components/ListRow";
import { VirtualList } from "@/common/components/VirtualList";
import type { ImportWarning, SkippedRow } from "@/domain/checklistImport/types";

import { describeWarning } from "../../services/importText";
import { usePaneStyles } from "../../styles/usePaneStyles";

export function WarningList({
  warnings,
}: {
  warnings: ImportWarning[];
}): ReactNode {
  const { t } = useTranslation("templates");
  const styles = usePaneStyles();
  if (warnings.length === 0) {
    return (
      <EmptyState icon="check" tone="positive" title={t("import.noWarnings")} />
    );
  }
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.paneContent}>
      {warnings.map((warning, index) => (
        <Banner
          key={index}
          tone="warning"
          icon="alert-outline"
          message={describeWarning(t, warning)}
        />
      ))}
    </ScrollView>
  );
}

export function SkippedRowList({ rows }: { rows: SkippedRow[] }): ReactNode {
  const { t } = useTranslation("templates");
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="check"
        tone="positive"
        title={t("import.noSkippedRows")}
      />
    );
  }
  return (
    <VirtualList
      data={rows}
      tabIndex={0}
      renderItem={({ item, index }) => (
        <ListRow
          icon="table-row-remove"
          title={`${t("import.row", { number: item.rowNumber })} · ${t(`import.reasons.${item.reason}`)}`}
          description={item.text}
          hasDivider={index > 0}
        />
      )}
    />
  );
}
