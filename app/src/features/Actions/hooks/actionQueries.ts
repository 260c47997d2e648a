import type { UseQueryResult } from "@tanstack/react-query";

import { useMemberName } from "@/common/hooks/companyQueries";
import { useStoreQuery } from "@/common/hooks/useStoreQuery";
import {
  canManageActions,
  getAction,
  listActions,
  type ActionItem,
} from "@/database/repositories/actions";
import type { Entity } from "@/database/Transaction";
import { getActionOwnerName } from "@/domain/actions";
import type { CorrectiveAction } from "@/domain/records";

const ACTION_ENTITIES: Entity[] = ["actions", "audits", "findings", "role"];

export function useAllActions(): UseQueryResult<ActionItem[]> {
  return useStoreQuery({
    key: ["allActions"],
    entities: ACTION_ENTITIES,
    read: (store) => listActions(store),
  });
}

export function useAuditActions(auditId: string): UseQueryResult<ActionItem[]> {
  return useStoreQuery({
    key: ["auditActions"],
    auditId,
    entities: ACTION_ENTITIES,
    read: (store) => listActions(store, auditId),
  });
}

export function useAction(actionId: string): UseQueryResult<ActionItem | null> {
  return useStoreQuery({
    key: ["action", actionId],
    entities: ACTION_ENTITIES,
    read: (store) => getAction(store, actionId),
  });
}

export function useCanManageActions(auditId: string): boolean {
  // Not narrowed by `auditId`: assignment to the following audit grants it too.
  const query = useStoreQuery({
    key: ["canManageActions", auditId],
    entities: ["audits", "role"],
    read: (store) => canManageActions(store, auditId),
  });
  return query.data ?? false;
}

/** Returns a function from an action to its member's or external owner's name. */
export function useOwnerName(): (action: CorrectiveAction) => string {
  const getMemberName = useMemberName();
  return (action) => getActionOwnerName(action, getMemberName);
}
