import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { ResponseBody } from "@/api/operations";
import { useIsOnline } from "@/common/hooks/useServices";
import { useWorkspace } from "@/common/hooks/useWorkspace";

export type Team = ResponseBody<"getTeam">;
export type Invitation = Team["invitations"][number];

export const TEAM_QUERY_KEY = ["team"];

/** Invitations are not synced, so the team is read from the server. */
export function useTeam(): UseQueryResult<Team> {
  const { api } = useWorkspace();
  return useQuery({
    queryKey: TEAM_QUERY_KEY,
    queryFn: () => api.getTeam(),
    enabled: useIsOnline(),
    staleTime: 0,
  });
}
