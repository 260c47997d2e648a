import type { ReactNode } from "react";

import { useMemberName } from "@/common/hooks/companyQueries";
import { useFormatter } from "@/common/hooks/useFormatter";

import { Text } from "./Text";

interface BylineProps {
  userId: string | null;
  timestamp: string;
}

/** "Lead Auditor · today at 09:41". */
export function Byline({ userId, timestamp }: BylineProps): ReactNode {
  const { formatRecentTime } = useFormatter();
  const getMemberName = useMemberName();
  const parts = [getMemberName(userId), formatRecentTime(timestamp)];
  return (
    <Text variant="caption" tone="muted">
      {parts.join(" · ")}
    </Text>
  );
}
