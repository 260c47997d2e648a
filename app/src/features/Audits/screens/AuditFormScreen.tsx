import type { ReactNode } from "react";

import { AuditFallback } from "@/common/components/AuditFallback";
import { getToday } from "@/common/format/calendarDate";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import type { ScreenProps } from "@/common/navigation/routes";
import type { LocalStore } from "@/database/LocalStore";
import { getAudit } from "@/database/repositories/auditQueries";
import { getDraft } from "@/database/repositories/drafts";
import { listMembers } from "@/database/repositories/members";
import { listSystems } from "@/database/repositories/systems";
import { listTemplates } from "@/database/repositories/templates";

import { AuditForm } from "../components/AuditForm";
import type { AuditFormSource } from "../hooks/useAuditForm";
import {
  auditDraftSchema,
  getCopiedValues,
  getEmptyValues,
  getOnlyId,
} from "../services/auditForm";

interface FormTarget {
  auditId?: string;
  sourceAuditId?: string;
}

/** Null when the audit to edit or to copy is gone. */
async function loadFormSource(
  store: LocalStore,
  { auditId, sourceAuditId }: FormTarget,
): Promise<AuditFormSource | null> {
  const draftKey = `audit:${auditId ?? ""}:${sourceAuditId ?? ""}`;
  const draft = auditDraftSchema
    .partial()
    .safeParse(await getDraft(store, draftKey)).data;
  const storedId = auditId ?? sourceAuditId;
  if (storedId === undefined) {
    return {
      draftKey,
      draft,
      editedAudit: null,
      values: {
        ...getEmptyValues(getToday(), store.userId),
        systemId: getOnlyId(await listSystems(store)),
        templateId: getOnlyId(await listTemplates(store)),
      },
    };
  }
  const audit = await getAudit(store, storedId);
  if (!audit) return null;
  if (auditId !== undefined) {
    return {
      draftKey,
      draft,
      editedAudit: audit,
      values: auditDraftSchema.parse(audit),
    };
  }
  const memberIds = (await listMembers(store))
    .filter(({ removed }) => !removed)
    .map(({ id }) => id);
  return {
    draftKey,
    draft,
    editedAudit: null,
    values: getCopiedValues(audit, getToday(), memberIds),
  };
}

export function AuditFormScreen({
  route,
}: ScreenProps<"AuditForm">): ReactNode {
  // The route's key is unique to this visit, so the values are read once.
  const sourceQuery = useStoreQuery({
    key: ["auditForm", route.key],
    entities: [],
    read: (store) => loadFormSource(store, route.params ?? {}),
  });
  if (!sourceQuery.data) return <AuditFallback query={sourceQuery} />;
  return <AuditForm source={sourceQuery.data} />;
}
