import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useAnnouncement } from "@/common/hooks/useAnnouncement";

interface LiveRegionProps extends ViewProps {
  /** What `children` say. Screen readers announce each new value. */
  message: string | undefined;
}

/** `Text` drops `aria-live`, so changing text needs this around it. */
export function LiveRegion({ message, ...props }: LiveRegionProps): ReactNode {
  useAnnouncement(message);
  return <View {...props} aria-live="polite" collapsable={false} />;
}
