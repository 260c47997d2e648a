import type * as Crashlytics from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "./CrashReporter";
import { redactError } from "./redactError";

/** The part of `HermesInternal` that React Native uses in development. */
interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

/** Reports nothing if the build has no Firebase configuration. */
export const createCrashlyticsReporter = (
  hasFirebase: boolean,
): CrashReporter => {
  if (!hasFirebase) return { recordError: () => undefined };

  const { getCrashlytics, recordError } =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- A build without Firebase files lacks the native module that this import loads.
    require("@react-native-firebase/crashlytics") as typeof Crashlytics;
  const crashlytics = getCrashlytics();

  // `getCrashlytics` installed a global handler that sends `error.message`.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    crashlyticsHandler(redactError(error, "unhandled"), isFatal);
  });

  // Crashlytics tracks the `promise` package, which Hermes does not use. Hermes
  // takes one tracker, and in development LogBox has it.
  if (!__DEV__) {
    (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) =>
        recordError(crashlytics, redactError(reason, "unhandled")),
    });
  }

  return {
    recordError: (error, source) =>
      recordError(crashlytics, redactError(error, source)),
  };
};
