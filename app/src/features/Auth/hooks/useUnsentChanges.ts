import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/common/hooks/useServices";
import type { UnsentChanges } from "@/session/SessionManager";

/** Counts in every company of the user, each time a component mounts. */
export function useUnsentChanges(): UnsentChanges[] {
  const { session } = useServices();
  const { data = [] } = useQuery({
    queryKey: ["unsentChanges"],
    queryFn: () => session.listUnsentChanges(),
    staleTime: 0,
  });
  return data;
}
