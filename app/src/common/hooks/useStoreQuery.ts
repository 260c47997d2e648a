import { useIsFocused } from "@react-navigation/native";
import {
  QueryClient,
  useQuery,
  type Query,
  type UseQueryResult,
} from "@tanstack/react-query";

import type { LocalStore } from "@/database/LocalStore";

import { useWorkspace } from "./useWorkspace";

type Commit = Parameters<Parameters<LocalStore["subscribe"]>[0]>[0];
type Entity = Commit["entities"] extends ReadonlySet<infer Name> ? Name : never;

interface QueryScope {
  /** The query reads again after a commit that wrote one of these. */
  entities: Entity[];
  /** Ignores commits that wrote other audits only. */
  auditId?: string;
}

interface StoreQueryOptions<Data> extends QueryScope {
  /** A name followed by every parameter of `read` other than `auditId`. */
  key: readonly unknown[];
  /** Resolves to null, not undefined, for a missing record. */
  read: (store: LocalStore) => Promise<Data>;
}

/** Reads from the local database, and keeps current while its screen shows. */
export function useStoreQuery<Data>({
  key,
  read,
  entities,
  auditId,
}: StoreQueryOptions<Data>): UseQueryResult<Data> {
  const { store } = useWorkspace();
  return useQuery({
    queryKey: [...key, auditId],
    queryFn: () => read(store),
    meta: { entities, auditId },
    subscribed: useIsFocused(),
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
    const isOtherAudit =
      auditId !== undefined &&
      commit.auditIds.size > 0 &&
      !commit.auditIds.has(auditId);
    return !isOtherAudit && entities.some((name) => commit.entities.has(name));
  }
  // Invalidation alone keeps a first read that is under way, with older rows.
  void queryClient.cancelQueries({ predicate });
  void queryClient.invalidateQueries({ predicate });
}
