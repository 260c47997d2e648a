import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { Card } from "@/common/components/Card";
import { ChipGroup } from "@/common/components/ChipGroup";
import { Column, Row } from "@/common/components/Stack";
import { useTheme } from "@/common/theme/theme";
import type { ImportPreview } from "@/domain/checklistImport/types";

import { usePaneStyles } from "../../styles/usePaneStyles";
import { ChecklistPreview } from "../ChecklistPreview";
import { SkippedRowList, WarningList } from "./ImportNotices";

type ViewName = "questions" | "settings" | "warnings" | "skipped";

interface ImportReviewProps {
  preview: ImportPreview;
  /** The mapping form: a side pane on a tablet and a view on a phone. */
  settings: ReactNode;
}

export function ImportReview({
  preview,
  settings,
}: ImportReviewProps): ReactNode {
  const { t } = useTranslation("templates");
  const { isWide } = useTheme();
  const styles = usePaneStyles();
  const [chosenView, setChosenView] = useState<ViewName>("questions");
  const view = isWide && chosenView === "settings" ? "questions" : chosenView;
  const { sections, questionCount, warnings, skippedRows, problem } = preview;
  const noticeCount = warnings.length + skippedRows.length;

  const views = {
    questions: <ChecklistPreview sections={sections} />,
    settings,
    warnings: <WarningList warnings={warnings} />,
    skipped: <SkippedRowList rows={skippedRows} />,
  };
  const options: { value: ViewName; label: string }[] = [
    {
      value: "questions",
      label: t("import.questions", { count: questionCount }),
    },
    { value: "settings", label: t("import.settings") },
    {
      value: "warnings",
      label: t("import.warningCount", { count: warnings.length }),
    },
    {
      value: "skipped",
      label: t("import.skippedCount", { count: skippedRows.length }),
    },
  ];

  return (
    <Row fill gap={16} align="stretch" style={styles.panes}>
      {isWide && (
        <Card isFlush style={styles.sidePane}>
          {settings}
        </Card>
      )}
      <Column fill gap={8}>
        <ChipGroup
          label={t("import.views")}
          options={options.filter(
            ({ value }) => !isWide || value !== "settings",
          )}
          isScrollable
          value={view}
          onChange={setChosenView}
        />
        {problem && (
          <Banner tone="negative" message={t(`import.problems.${problem}`)} />
        )}
        {!problem && view === "questions" && noticeCount > 0 && (
          <Banner
            tone="warning"
            icon="alert-outline"
            message={t("import.review", { count: noticeCount })}
            action={{
              label: t("import.reviewAction"),
              onPress: () =>
                setChosenView(warnings.length > 0 ? "warnings" : "skipped"),
            }}
          />
        )}
        <Card isFlush style={styles.fill}>
          {views[view]}
        </Card>
      </Column>
    </Row>
  );
}
