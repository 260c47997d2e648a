import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/common/components/Banner";
import { QueryView } from "@/common/components/QueryView";
import { Screen } from "@/common/components/Screen";
import { flushAutosaves } from "@/common/feedback/autosave";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import type { ScreenProps } from "@/common/navigation/routes";
import { listTemplateVersions } from "@/database/repositories/templates";
import { createEmptyDraft } from "@/domain/templateDraft";

import { EditorHeader } from "../components/editor/EditorHeader";
import { EditorPanes } from "../components/editor/EditorPanes";
import { TemplateUnavailable } from "../components/TemplateUnavailable";
import { useEditorSession } from "../hooks/useEditorSession";
import {
  loadEditableTemplate,
  type EditableTemplate,
} from "../services/templateEntries";

function TemplateEditor({
  template,
}: {
  template: EditableTemplate;
}): ReactNode {
  const { t } = useTranslation("templates");
  const session = useEditorSession(template);
  const { templateId, baseVersionId } = template.draft;
  const latest = useStoreQuery({
    key: ["templateVersionSummaries", templateId],
    entities: ["templates"],
    read: (store) => listTemplateVersions(store, templateId),
  }).data?.[0];
  const isOutdated =
    latest && latest.versionId !== baseVersionId && !session.isPublishing;

  return (
    <Screen isScrollable={false}>
      <EditorHeader session={session} version={latest?.version} />
      {isOutdated && (
        <Banner
          tone="warning"
          message={t("editor.outdated", { number: latest.version })}
        />
      )}
      <EditorPanes editor={session.editor} />
    </Screen>
  );
}

export function TemplateEditorScreen({
  route,
}: ScreenProps<"TemplateEditor">): ReactNode {
  const { t } = useTranslation("templates");
  const templateId = route.params?.templateId;
  // The editor owns the draft once it is read, so each visit reads it once.
  const query = useStoreQuery({
    key: ["editableTemplate", templateId, useId()],
    entities: [],
    async read(store): Promise<EditableTemplate | null> {
      if (templateId === undefined) {
        const sectionTitle = t("import.defaultSectionTitle");
        return {
          draft: createEmptyDraft(sectionTitle, store.createId),
          isDirty: false,
        };
      }
      await flushAutosaves();
      return loadEditableTemplate(store, templateId);
    },
  });

  if (query.data)
    return <TemplateEditor key={templateId} template={query.data} />;
  return (
    <Screen title={t("title")}>
      <QueryView query={query}>{() => <TemplateUnavailable />}</QueryView>
    </Screen>
  );
}
