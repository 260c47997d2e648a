import { useEffect } from "react";

import { ApiError } from "@/api/ApiError";
import { showError } from "@/common/feedback/messages";
import { useIsOnline, useServices } from "@/common/hooks/useServices";

/** Updates the user's companies and roles while the server can be reached. */
export function useUserReload(): void {
  const { session } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    session.reloadUser().catch((error: unknown) => {
      // Without an answer, the stored list is still usable.
      if (!(error instanceof ApiError)) showError(error);
    });
  }, [session, isOnline]);
}
