import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { EmptyState } from "@/common/components/EmptyState";
import { Column } from "@/common/components/Stack";
import { getErrorMessage } from "@/common/feedback/getErrorMessage";
import { runTask } from "@/common/feedback/messages";
import { SpreadsheetError } from "@/domain/spreadsheet/workbook";

import { useShareChecklist } from "../../hooks/useShareChecklist";
import { describeSpreadsheetError } from "../../services/importText";

interface ImportStartProps {
  error: Error | null;
  isReading: boolean;
  onPickFile: () => void;
}

/** Invites the user to pick a file, or explains why the last one failed. */
export function ImportStart({
  error,
  isReading,
  onPickFile,
}: ImportStartProps): ReactNode {
  const { t } = useTranslation("templates");
  const shareChecklist = useShareChecklist();

  function shareExample(): Promise<void> {
    const question = {
      clause: "8.4.2",
      text: t("import.example.question"),
      guidance: t("import.example.guidance"),
      maxScore: 5,
      allowNA: true,
    };
    return shareChecklist(t("import.example.name"), [
      { title: t("import.example.section"), questions: [question] },
    ]);
  }

  const buttons = (
    <Column gap={8}>
      <Button
        variant="primary"
        icon="folder-open-outline"
        label={t(error ? "import.chooseOtherFile" : "import.chooseFile")}
        isLoading={isReading}
        onPress={onPickFile}
      />
      <Button
        variant="text"
        label={t("import.downloadExample")}
        onPress={() => runTask(shareExample)}
      />
    </Column>
  );

  if (!error) {
    return (
      <EmptyState
        icon="file-table-outline"
        title={t("import.intro.title")}
        message={t("import.intro.message")}
      >
        {buttons}
      </EmptyState>
    );
  }
  const cause =
    error instanceof SpreadsheetError
      ? describeSpreadsheetError(t, error)
      : getErrorMessage(error);
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="negative"
      title={t("import.unreadable")}
      message={cause}
    >
      {buttons}
    </EmptyState>
  );
}
