import { useRef, useState } from "react";

import { showError } from "@/common/feedback/messages";

interface SingleSubmissionOptions {
  /** Accepts another call after a task succeeds, for a screen that stays. */
  isRepeatable?: boolean;
}

interface SingleSubmission {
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
  const [isSubmitted, setIsSubmitted] = useState(false);
  // The second tap can arrive before the button renders as disabled.
  const isSubmittedRef = useRef(false);

  function markSubmitted(value: boolean): void {
    isSubmittedRef.current = value;
    setIsSubmitted(value);
  }

  return {
    isSubmitted,
    submit(task) {
      if (isSubmittedRef.current) return;
      markSubmitted(true);
      task().then(
        () => markSubmitted(!isRepeatable),
        (error: unknown) => {
          markSubmitted(false);
          showError(error);
        },
      );
    },
  };
}
