import { useCallback, useSyncExternalStore } from "react";

import { getToday } from "@/common/format/calendarDate";

import { useServices } from "./useServices";

/** The calendar date. Re-renders when the app resumes on another day. */
export function useToday(): string {
  const { lifecycle } = useServices().core;
  const subscribe = useCallback(
    (listener: () => void) => lifecycle.subscribe(listener),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, getToday);
}
