import { useRef, useState } from "react";

import { showError } from "@/common/feedback/messages";

export type SubmissionPhase = "editing" | "saving" | "saved";

interface SingleSubmissionOptions {
  /** Accepts another call after a task succeeds, for a screen that stays. */
  isRepeatable?: boolean;
}

interface SingleSubmission {
  phase: SubmissionPhase;
  /** True while calls of `submit` are ignored. */
  isSubmitted: boolean;
  submit: (task: () => Promise<void>) => void;
}

/**
 * Runs a task once, even after a double tap. A failure is shown and allows
 * another call. A success does not, because a screen takes taps while it leaves.
 */
export function useSingleSubmission({
  isRepeatable = false,
}: SingleSubmissionOptions = {}): SingleSubmission {
  const [phase, setPhase] = useState<SubmissionPhase>("editing");
  // The second tap can arrive before the button renders as disabled.
  const isSubmittedRef = useRef(false);

  function changePhase(nextPhase: SubmissionPhase): void {
    isSubmittedRef.current = nextPhase !== "editing";
    setPhase(nextPhase);
  }

  return {
    phase,
    isSubmitted: phase !== "editing",
    submit(task) {
      if (isSubmittedRef.current) return;
      changePhase("saving");
      task().then(
        () => changePhase(isRepeatable ? "editing" : "saved"),
        (error: unknown) => {
          changePhase("editing");
          showError(error);
        },
      );
    },
  };
}
