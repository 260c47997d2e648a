import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { clearAutosaves, flushAutosaves } from "@/common/feedback/autosave";
import {
  createStoreQueryClient,
  invalidateStoreQueries,
} from "@/common/hooks/useStoreQuery";
import { WorkspaceContext } from "@/common/hooks/useWorkspace";
import { useCaptureRecovery } from "@/features/Evidence";
import type { Workspace } from "@/session/Workspace";

interface WorkspaceProviderProps {
  workspace: Workspace;
  children: ReactNode;
}

/** Key it by user and company, so that no cached record outlives either. */
export function WorkspaceProvider({
  workspace,
  children,
}: WorkspaceProviderProps): ReactNode {
  const { store, unsavedEdits } = workspace;
  const [queryClient] = useState(createStoreQueryClient);

  useEffect(() => {
    clearAutosaves();
    return unsavedEdits.register(flushAutosaves);
  }, [unsavedEdits]);
  useEffect(
    () =>
      store.subscribe((commit) => invalidateStoreQueries(queryClient, commit)),
    [store, queryClient],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useCaptureRecovery(workspace.media);

  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
