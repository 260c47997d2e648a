import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";

import { askConfirmation } from "@/common/feedback/prompts";
import { useAppNavigation } from "@/common/navigation/useAppNavigation";

import type { SubmissionPhase } from "./useSingleSubmission";

interface DiscardGuardOptions {
  hasEdits: boolean;
  phase: SubmissionPhase;
  prompt: Parameters<typeof askConfirmation>[0];
}

/** Asks before a screen with unsaved edits is left, and leaves it once saved. */
export function useDiscardGuard({
  hasEdits,
  phase,
  prompt,
}: DiscardGuardOptions): void {
  const navigation = useAppNavigation();

  usePreventRemove(hasEdits && phase !== "saved", ({ data }) => {
    if (phase === "saving") return;
    void askConfirmation({ ...prompt, isDestructive: true }).then(
      (isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      },
    );
  });

  useEffect(() => {
    if (phase === "saved") navigation.goBack();
  }, [phase, navigation]);
}
