import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/common/components/Button";
import { FooterButton } from "@/common/components/FooterButton";
import { Screen } from "@/common/components/Screen";
import { TextField } from "@/common/components/TextField";
import { showMessage } from "@/common/feedback/messages";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";
import { saveTemplate } from "@/database/repositories/templates";
import { toSectionDrafts } from "@/domain/checklistImport/convertSections";
import { previewImport } from "@/domain/checklistImport/previewImport";
import type { ImportedSection } from "@/domain/checklistImport/types";
import { TEXT_LIMITS } from "@/domain/text";

import { CompactHeader } from "../components/CompactHeader";
import { ImportReview } from "../components/import/ImportReview";
import { ImportStart } from "../components/import/ImportStart";
import { MappingForm } from "../components/import/MappingForm";
import { useChecklistImport } from "../hooks/useChecklistImport";

function proposeName(fileName = ""): string {
  return fileName.replace(/(?!^)\.\w+$/, "").slice(0, TEXT_LIMITS.name);
}

export function TemplateImportScreen({
  navigation,
}: ScreenProps<"TemplateImport">): ReactNode {
  const { t } = useTranslation("templates");
  const { store } = useWorkspace();
  const { isPhone } = useTheme();
  const {
    loadedFile,
    isReading,
    error,
    pickFile,
    changeSource,
    changeEncoding,
  } = useChecklistImport();
  const [typedName, setTypedName] = useState<string | null>(null);
  const proposedName = proposeName(loadedFile?.file.name);
  const name = typedName?.trim() || proposedName;
  const preview = useMemo(
    () =>
      loadedFile &&
      previewImport(loadedFile.source, t("import.defaultSectionTitle")),
    [loadedFile, t],
  );
  const { isSubmitted, submit } = useSingleSubmission();

  async function saveAndLeave(sections: ImportedSection[]): Promise<void> {
    await saveTemplate(store, { name, sections: toSectionDrafts(sections) });
    showMessage(t("import.saved", { name }));
    navigation.goBack();
  }

  if (!loadedFile || !preview) {
    return (
      <Screen title={t("import.title")} eyebrow={t("title")}>
        <ImportStart
          error={error}
          isReading={isReading}
          onPickFile={pickFile}
        />
      </Screen>
    );
  }

  const { sections, questionCount, problem } = preview;
  const settings = (
    <MappingForm
      source={loadedFile.source}
      onChange={changeSource}
      onChangeEncoding={changeEncoding}
    >
      <TextField
        label={t("editor.name")}
        placeholder={proposedName}
        value={typedName ?? proposedName}
        maxLength={TEXT_LIMITS.name}
        onChangeText={setTypedName}
      />
    </MappingForm>
  );
  const saveButton = (
    <FooterButton
      variant="primary"
      icon="check"
      label={t("import.save", { count: questionCount })}
      isDisabled={problem !== null}
      isLoading={isSubmitted}
      onPress={() => submit(() => saveAndLeave(sections))}
    />
  );

  return (
    <Screen isScrollable={false} footer={isPhone && saveButton}>
      <CompactHeader
        title={loadedFile.file.name}
        details={[
          t("questionCount", { count: questionCount }),
          t("sectionCount", { count: sections.length }),
        ]}
      >
        <Button
          icon="folder-open-outline"
          label={t("import.chooseOtherFile")}
          isLabelHidden={isPhone}
          isLoading={isReading}
          onPress={pickFile}
        />
        {!isPhone && saveButton}
      </CompactHeader>
      <ImportReview preview={preview} settings={settings} />
    </Screen>
  );
}
