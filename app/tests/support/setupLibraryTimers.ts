// React Query, FlashList and React Navigation update state from timeouts of
// their own, which can fire between the steps of a test. Every timeout's
// callback therefore runs inside `act`.
import { act } from "react";

const environment = globalThis as { IS_REACT_ACT_ENVIRONMENT?: boolean };

/** Testing Library's `act` is asynchronous, and `waitFor` clears the flag. */
function runInAct(callback: () => void) {
  const wasActEnvironment = environment.IS_REACT_ACT_ENVIRONMENT;
  environment.IS_REACT_ACT_ENVIRONMENT = true;
  try {
    act(callback);
  } finally {
    environment.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
  }
}

const setNodeTimeout = setTimeout;

Object.assign(globalThis, {
  setTimeout: (
    callback: (...values: unknown[]) => void,
    delayMs?: number,
    ...values: unknown[]
  ) =>
    setNodeTimeout(
      () =>
        runInAct(() => {
          callback(...values);
        }),
      delayMs,
    ),
});
