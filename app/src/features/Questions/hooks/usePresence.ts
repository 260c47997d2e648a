import { useEffect, useSyncExternalStore } from "react";

import { useWorkspace } from "@/common/hooks/useWorkspace";

/** Announces the open question and returns the other users who have it open. */
export function usePresence(auditId: string, questionId: string): string[] {
  const { live } = useWorkspace();
  useEffect(() => {
    live.setPresence({ auditId, questionId });
  }, [auditId, live, questionId]);
  useEffect(() => () => live.setPresence(null), [live]);

  const viewers = useSyncExternalStore(
    live.subscribe,
    () => live.getState().viewers,
  );
  const userIds = viewers
    .filter(
      (viewer) =>
        viewer.auditId === auditId && viewer.questionId === questionId,
    )
    .map(({ userId }) => userId);
  return [...new Set(userIds)];
}
