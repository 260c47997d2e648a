import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { listMembers } from "@/database/repositories/members";
import {
  listSystems,
  type SystemSummary,
} from "@/database/repositories/systems";
import {
  listTemplates,
  type TemplateSummary,
} from "@/database/repositories/templates";
import type { Audit, Member } from "@/domain/records";

import { useStoreQuery } from "./useStoreQuery";

export function useMembers(): UseQueryResult<Member[]> {
  return useStoreQuery({
    key: ["members"],
    entities: ["members"],
    read: listMembers,
  });
}

/** Returns a function from a user's id to the name to show. */
export function useMemberName(): (userId: string | null) => string {
  const { t } = useTranslation();
  const members = useMembers().data;
  return useCallback(
    (userId) => {
      if (!members) return "";
      return (
        members.find(({ id }) => id === userId)?.displayName ??
        t("formerMember")
      );
    },
    [members, t],
  );
}

export function useSystems(): UseQueryResult<SystemSummary[]> {
  return useStoreQuery({
    key: ["systems"],
    entities: ["systems", "audits"],
    read: listSystems,
  });
}

export function useTemplates(): UseQueryResult<TemplateSummary[]> {
  return useStoreQuery({
    key: ["templates"],
    entities: ["templates", "audits"],
    read: listTemplates,
  });
}

/** Returns a function from an audit to its auditors' names, the lead marked. */
export function useAuditorNames(): (
  audit: Pick<Audit, "auditorIds" | "leadAuditorId">,
) => string {
  const { t } = useTranslation("audits");
  const getMemberName = useMemberName();
  return ({ auditorIds, leadAuditorId }) =>
    auditorIds
      .map((id) =>
        id === leadAuditorId
          ? t("detail.lead", { name: getMemberName(id) })
          : getMemberName(id),
      )
      .join(", ");
}
