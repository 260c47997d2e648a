import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Button } from "@/common/components/Button";
import { OverflowMenu } from "@/common/components/OverflowMenu";
import { countQuestions } from "@/domain/checklist";
import { moveSection } from "@/domain/templateDraft";

import type { EditorSession } from "../../hooks/useEditorSession";
import { CompactHeader } from "../CompactHeader";
import { ReorderDialog } from "./ReorderDialog";

interface EditorHeaderProps {
  session: EditorSession;
  /** The number of the newest published version, if there is one. */
  version?: number;
}

export function EditorHeader({
  session,
  version,
}: EditorHeaderProps): ReactNode {
  const { t } = useTranslation("templates");
  const { editor } = session;
  const { draft, isDirty } = useStore(editor.store);
  const [isReordering, setIsReordering] = useState(false);
  const title = draft.name.trim() || t("create");
  const versionLabel =
    version === undefined ? undefined : t("version", { number: version });
  const details = [
    t("questionCount", { count: countQuestions(draft.sections) }),
    isDirty ? t("editor.draftStatus") : versionLabel,
  ];

  return (
    <CompactHeader title={title} details={details}>
      <OverflowMenu
        title={title}
        isOutlined
        items={[
          draft.sections.length > 1 && {
            title: t("editor.reorderSections"),
            icon: "swap-vertical",
            onPress: () => setIsReordering(true),
          },
          isDirty && {
            title: t("discard.action"),
            icon: "trash-can-outline",
            tone: "negative",
            onPress: session.discardDraft,
          },
        ]}
      />
      <Button
        variant="primary"
        label={t("editor.publish")}
        isDisabled={!isDirty && version !== undefined}
        isLoading={session.isPublishing}
        onPress={session.publishDraft}
      />
      {isReordering && (
        <ReorderDialog
          title={t("editor.reorderSections")}
          items={draft.sections.map(({ id, title: sectionTitle }) => ({
            id,
            label: sectionTitle || t("editor.untitledSection"),
          }))}
          onMove={(id, index) =>
            editor.editDraft((current) => moveSection(current, id, index))
          }
          onDismiss={() => setIsReordering(false)}
        />
      )}
    </CompactHeader>
  );
}
