import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/common/components/Badge";
import { CHECKLIST_ENTITIES } from "@/common/hooks/auditQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import { listRepeatFindingIds } from "@/database/repositories/repeatFindings";
import type { Finding } from "@/domain/records";

/** Renders only if the previous audit had a finding on the same question. */
export function RepeatBadge({
  finding: { id, auditId },
}: {
  finding: Finding;
}): ReactNode {
  const { t } = useTranslation("report");
  // Not narrowed by `auditId`: the previous audit's records decide it too.
  const repeatIds = useStoreQuery({
    key: ["repeatFindingIds", auditId],
    entities: [...CHECKLIST_ENTITIES, "findings"],
    read: (store) => listRepeatFindingIds(store, auditId),
  }).data;
  if (!repeatIds?.includes(id)) return null;
  return <Badge icon="repeat" tone="warning" label={t("repeat")} />;
}
