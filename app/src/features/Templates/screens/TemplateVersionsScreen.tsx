import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Banner } from "@/common/components/Banner";
import { Button } from "@/common/components/Button";
import { Card } from "@/common/components/Card";
import { ListRow } from "@/common/components/ListRow";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { SelectField } from "@/common/components/SelectField";
import { Column, Row } from "@/common/components/Stack";
import { runTask } from "@/common/feedback/messages";
import { useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import type { ScreenProps } from "@/common/navigation/routes";
import { useTheme } from "@/common/theme/theme";
import type { LocalStore } from "@/database/LocalStore";
import {
  getTemplateDraft,
  saveTemplateDraft,
} from "@/database/repositories/templateDrafts";
import {
  getTemplateVersion,
  listTemplateVersions,
} from "@/database/repositories/templates";
import { toImportedSections } from "@/domain/checklistImport/convertSections";
import type { ChecklistTemplate } from "@/domain/records";
import { createDraftFromVersion } from "@/domain/templateDraft";

import { ChecklistPreview } from "../components/ChecklistPreview";
import { CompactHeader } from "../components/CompactHeader";
import { TemplateUnavailable } from "../components/TemplateUnavailable";
import { useShareChecklist } from "../hooks/useShareChecklist";
import { confirmDiscard } from "../services/confirmDiscard";
import { usePaneStyles } from "../styles/usePaneStyles";

async function readVersions(store: LocalStore, templateId: string) {
  const versions = await listTemplateVersions(store, templateId);
  return versions.filter(({ deleted }) => !deleted);
}

async function readChecklist(store: LocalStore, versionId: string) {
  const template = await getTemplateVersion(store, versionId);
  return (
    template && { template, sections: toImportedSections(template.sections) }
  );
}

export function TemplateVersionsScreen({
  route,
  navigation,
}: ScreenProps<"TemplateVersions">): ReactNode {
  const { t } = useTranslation("templates");
  const getMemberName = useMemberName();
  const { isWide } = useTheme();
  const styles = usePaneStyles();
  const { store } = useWorkspace();
  const { formatDateTime } = useFormatter();
  const shareChecklist = useShareChecklist();
  const { templateId } = route.params;
  const [chosenId, setChosenId] = useState<string>();
  const versionsQuery = useStoreQuery({
    key: ["templateVersions", templateId],
    entities: ["templates", "audits"],
    read: () => readVersions(store, templateId),
  });
  const latest = versionsQuery.data?.[0];
  const versionId = chosenId ?? latest?.versionId ?? "";
  const checklistQuery = useStoreQuery({
    key: ["templateVersionChecklist", versionId],
    entities: ["templates"],
    read: () => readChecklist(store, versionId),
  });
  const checklist = checklistQuery.data;

  if (!latest) {
    return (
      <Screen title={t("versions.title")}>
        <QueryView query={versionsQuery}>
          {() => <TemplateUnavailable />}
        </QueryView>
      </Screen>
    );
  }

  const editFromVersion = async (template: ChecklistTemplate) => {
    if (
      (await getTemplateDraft(store, templateId)) &&
      !(await confirmDiscard(t))
    )
      return;
    await saveTemplateDraft(store, {
      ...createDraftFromVersion(template),
      baseVersionId: latest.versionId,
    });
    navigation.replace("TemplateEditor", { templateId });
  };

  const options = (versionsQuery.data ?? []).map((version) => ({
    value: version.versionId,
    label: t(version === latest ? "versions.current" : "version", {
      number: version.version,
    }),
    description: t("versions.details", {
      date: formatDateTime(version.createdAt),
      author: getMemberName(version.createdBy),
      questions: t("questionCount", { count: version.questionCount }),
      usage: t("versions.usage", { count: version.auditCount }),
    }),
  }));

  const actions = checklist && (
    <>
      <Button
        icon="file-excel-outline"
        label={t("export")}
        isLabelHidden={!isWide}
        onPress={() =>
          runTask(() =>
            shareChecklist(checklist.template.name, checklist.sections),
          )
        }
      />
      {versionId !== latest.versionId && (
        <Button
          variant="tonal"
          icon="pencil-outline"
          label={t("versions.restore")}
          isLabelHidden={!isWide}
          onPress={() => runTask(() => editFromVersion(checklist.template))}
        />
      )}
    </>
  );

  return (
    <Screen isScrollable={false}>
      <CompactHeader title={t("versions.title")} details={[latest.name]}>
        {actions}
      </CompactHeader>
      {!isWide && (
        <SelectField
          label={t("versions.label")}
          options={options}
          value={versionId}
          onChange={setChosenId}
        />
      )}
      <Row fill gap={16} align="stretch" style={styles.panes}>
        {isWide && (
          <Column style={styles.sidePane}>
            <ScrollView contentContainerStyle={styles.stack}>
              <Card isFlush role="radiogroup" aria-label={t("versions.label")}>
                {options.map(({ value, label, description }, index) => (
                  <ListRow
                    key={value}
                    role="radio"
                    title={label}
                    description={description}
                    isChecked={value === versionId}
                    hasDivider={index > 0}
                    onPress={() => setChosenId(value)}
                  />
                ))}
              </Card>
              <Banner
                icon="lock-outline"
                tone="neutral"
                message={t("versions.readOnly")}
              />
            </ScrollView>
          </Column>
        )}
        <Card isFlush style={styles.fill}>
          <QueryView query={checklistQuery}>
            {(data) =>
              data && (
                <ChecklistPreview key={versionId} sections={data.sections} />
              )
            }
          </QueryView>
        </Card>
      </Row>
    </Screen>
  );
}
