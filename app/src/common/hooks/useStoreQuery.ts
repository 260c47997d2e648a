import {
  keepPreviousData,
  QueryClient,
  useQuery,
  type Query,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { LocalStore } from "@/database/LocalStore";
import type { Commit, Entity } from "@/database/Transaction";

import { useIsScreenShown } from "./useIsScreenShown";
import { useWorkspace } from "./useWorkspace";

/** These belong to no single audit, so a query's `auditId` does not narrow them. */
const COMPANY_ENTITIES: ReadonlySet<Entity> = new Set([
  "members",
  "systems",
  "templates",
  "drafts",
  "role",
  "hasAllRecords",
]);

interface QueryScope {
  /** The query reads again after a commit that wrote one of these. */
  entities: Entity[];
  /** Ignores commits that wrote other audits only. */
  auditId?: string;
}

interface StoreQueryOptions<Data, Selected> extends QueryScope {
  /** A name followed by every parameter of `read` other than `auditId`. */
  key: readonly unknown[];
  /** Resolves to null, not undefined, for a missing record. */
  read: (store: LocalStore) => Promise<Data>;
  /** Returns the previous key's data while a new key is being read. */
  keepsPreviousData?: boolean;
  /** The caller then re-renders only when the selected part changes. */
  select?: (data: Data) => Selected;
}

/** Reads from the local database, and keeps current while its screen shows. */
export function useStoreQuery<Data, Selected = Data>({
  key,
  read,
  entities,
  auditId,
  keepsPreviousData = false,
  select,
}: StoreQueryOptions<Data, Selected>): UseQueryResult<Selected> {
  const { store } = useWorkspace();
  return useQuery({
    queryKey: [...key, auditId],
    queryFn: () => read(store),
    select,
    meta: { entities, auditId },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    subscribed: useIsScreenShown(),
  });
}

export function createStoreQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

export function invalidateStoreQueries(
  queryClient: QueryClient,
  commit: Commit,
): void {
  function predicate({ meta }: Query): boolean {
    const { entities = [], auditId } = (meta ?? {}) as Partial<QueryScope>;
    const isAuditWritten =
      auditId === undefined || commit.auditIds.has(auditId);
    return entities.some(
      (entity) =>
        commit.entities.has(entity) &&
        (isAuditWritten || COMPANY_ENTITIES.has(entity)),
    );
  }
  // Invalidation alone keeps a first read that is under way, with older rows.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}
