import { useSyncExternalStore } from "react";

import type { SyncEngine } from "@/sync/createSyncEngine";

import { useWorkspace } from "./useWorkspace";

type SyncState = ReturnType<SyncEngine["getState"]>;

/** Re-renders only when the selected value changes. Do not select a new object. */
export function useSyncState<Value>(
  select: (state: SyncState) => Value,
): Value {
  const { sync } = useWorkspace();
  return useSyncExternalStore(sync.subscribe, () => select(sync.getState()));
}
