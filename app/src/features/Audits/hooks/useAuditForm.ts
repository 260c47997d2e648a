import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAutosaver } from "@/common/hooks/useAutosaver";
import { useSingleSubmission } from "@/common/hooks/useSingleSubmission";
import { useWorkspace } from "@/common/hooks/useWorkspace";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";
import { createAudit, updateAudit } from "@/database/repositories/audits";
import { deleteDraft, saveDraft } from "@/database/repositories/drafts";
import { getChangedFields } from "@/domain/fieldPatch";
import type { Audit } from "@/domain/records";

import {
  createAuditFormSchema,
  type AuditFormValues,
} from "../services/auditForm";

export interface AuditFormSource {
  values: AuditFormValues;
  editedAudit: Audit | null;
  draftKey: string;
  /** The fields that an earlier visit changed and did not save. */
  draft: Partial<AuditFormValues> | undefined;
}

interface AuditFormController {
  form: UseFormReturn<AuditFormValues>;
  hasRestoredDraft: boolean;
  discardDraft: () => void;
  isSubmitted: boolean;
  submit: () => Promise<void>;
}

export function useAuditForm({
  values,
  editedAudit,
  draftKey,
  draft,
}: AuditFormSource): AuditFormController {
  const { t } = useTranslation(["audits", "common", "errors"]);
  const { store } = useWorkspace();
  const navigation = useAppNavigation();
  const autosaver = useAutosaver();
  const { isSubmitted, submit } = useSingleSubmission();
  const [hasRestoredDraft, setHasRestoredDraft] = useState(
    Object.keys(draft ?? {}).length > 0,
  );
  const form = useForm<AuditFormValues>({
    defaultValues: { ...values, ...draft },
    resolver: zodResolver(createAuditFormSchema(t)),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback(state) {
          const value = getChangedFields(values, state.values);
          autosaver.schedule(() => saveDraft(store, { key: draftKey, value }));
        },
      }),
    [autosaver, draftKey, form, store, values],
  );

  async function saveAudit(submitted: AuditFormValues): Promise<void> {
    let auditId = editedAudit?.id;
    if (auditId === undefined) {
      auditId = await createAudit(store, submitted);
    } else {
      // Untouched fields are left out, so a colleague's edit of them stands.
      await updateAudit(store, {
        id: auditId,
        fields: getChangedFields(values, submitted),
      });
    }
    autosaver.schedule(() => deleteDraft(store, draftKey));
    await autosaver.flush();
    if (editedAudit) navigation.goBack();
    else navigation.replace("AuditDetail", { auditId });
  }

  return {
    form,
    hasRestoredDraft,
    discardDraft() {
      setHasRestoredDraft(false);
      form.reset(values);
      autosaver.schedule(() => deleteDraft(store, draftKey));
    },
    isSubmitted,
    submit: form.handleSubmit((submitted) =>
      submit(() => saveAudit(submitted)),
    ),
  };
}
