import { useRef, useState } from "react";

import { showError } from "@/common/feedback/messages";

interface SingleSubmission {
  /** True from the first call of `submit`, unless its task fails. */
  isSubmitted: boolean;
  submit: (task: () => Promise<void>) => void;
}

/** Runs a task that ends its screen once, even after a double tap. */
export function useSingleSubmission(): SingleSubmission {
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
      task().catch((error: unknown) => {
        markSubmitted(false);
        showError(error);
      });
    },
  };
}
