import { createContext, use } from "react";

import type { Workspace } from "@/session/Workspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace requires a signed-in user.");
  return workspace;
}

export function useIsPlanner(): boolean {
  return useWorkspace().company.role === "planner";
}
