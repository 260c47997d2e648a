import { useStore } from "zustand";

import { useWorkspace } from "@/common/hooks/useWorkspace";

/** The whole percent of the file's upload or download, or null without one. */
export function useTransferPercent(evidenceId: string): number | null {
  return useStore(useWorkspace().media.progress, (fractions) => {
    const fraction = fractions.get(evidenceId);
    return fraction === undefined ? null : Math.floor(fraction * 100);
  });
}
