import type * as Crashlytics from "@react-native-firebase/crashlytics";

import type { CrashReporter } from "./CrashReporter";
import { redactError } from "./redactError";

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

  return {
    recordError: (error, source) =>
      recordError(crashlytics, redactError(error, source)),
  };
};
