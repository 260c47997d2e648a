import type { components } from "@/api/schema.gen";

export type SyncPage = components["schemas"]["SyncPage"];
export type PushRequest = components["schemas"]["PushRequest"];
export type PushResponse = components["schemas"]["PushResponse"];

export interface PullQuery {
  since?: string;
  visibilityHash?: string;
}

/**
 * The sync routes of one company. `epoch` is the `X-Sync-Epoch` header, null
 * before the first response. Every failure is an `ApiError`.
 */
export interface SyncTransport {
  pull(query: PullQuery, epoch: string | null): Promise<SyncPage>;
  push(request: PushRequest, epoch: string | null): Promise<PushResponse>;
}
