import { useTranslation } from "react-i18next";

import type { MenuItem } from "@/common/components/OverflowMenu";
import { runTask, showMessage } from "@/common/feedback/messages";
import { askConfirmation } from "@/common/feedback/prompts";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import {
  deleteTemplateDraft,
  saveTemplateDraft,
} from "@/database/repositories/templateDrafts";
import {
  deleteTemplate,
  getLatestTemplate,
} from "@/database/repositories/templates";
import { toImportedSections } from "@/domain/checklistImport/convertSections";

import { confirmDiscard } from "../services/confirmDiscard";
import {
  loadEditableTemplate,
  type TemplateEntry,
} from "../services/templateEntries";
import { useShareChecklist } from "./useShareChecklist";

/** Leaves room for the "(copy)" suffix within the limit of a name. */
const MAX_COPIED_NAME_LENGTH = 190;

export function useTemplateMenu(
  entry: TemplateEntry,
  name: string,
): (MenuItem | false)[] {
  const { t } = useTranslation("templates");
  const { t: tCommon } = useTranslation();
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const shareChecklist = useShareChecklist();
  const { id: templateId, published, hasDraft } = entry;
  const auditCount = published?.auditCount ?? 0;

  async function duplicateTemplate(): Promise<void> {
    const source = await loadEditableTemplate(store, templateId);
    if (!source) return;
    await saveTemplateDraft(store, {
      templateId: store.createId(),
      baseVersionId: null,
      name: t("copyName", { name: name.slice(0, MAX_COPIED_NAME_LENGTH) }),
      sections: source.draft.sections,
    });
    showMessage(t("duplicated"));
  }

  async function exportTemplate(): Promise<void> {
    const template = await getLatestTemplate(store, templateId);
    if (!template) return;
    await shareChecklist(template.name, toImportedSections(template.sections));
  }

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard(t)) await deleteTemplateDraft(store, templateId);
  }

  async function removeTemplate(): Promise<void> {
    if (auditCount > 0) {
      showMessage(t("remove.inUse"));
      return;
    }
    const isConfirmed = await askConfirmation({
      title: t("remove.title", { name }),
      message: t("remove.message"),
      confirmLabel: tCommon("delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTemplate(store, templateId);
    await deleteTemplateDraft(store, templateId);
    showMessage(t("remove.done"));
  }

  return [
    published !== null && {
      title: t("versions.title"),
      icon: "history",
      onPress: () => navigation.navigate("TemplateVersions", { templateId }),
    },
    {
      title: t("duplicate"),
      icon: "content-copy",
      onPress: () => runTask(duplicateTemplate),
    },
    published !== null && {
      title: t("export"),
      description: t("version", { number: published.version }),
      icon: "file-excel-outline",
      onPress: () => runTask(exportTemplate),
    },
    hasDraft && {
      title: t("discard.action"),
      icon: "file-remove-outline",
      tone: "negative",
      onPress: () => runTask(discardDraft),
    },
    published !== null && {
      title: tCommon("delete"),
      description:
        auditCount > 0 ? t("usage", { count: auditCount }) : undefined,
      icon: auditCount > 0 ? "lock-outline" : "trash-can-outline",
      tone: auditCount > 0 ? "neutral" : "negative",
      onPress: () => runTask(removeTemplate),
    },
  ];
}
