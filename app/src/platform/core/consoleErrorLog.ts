import type { ErrorLog } from "./ErrorLog";
import { redactError } from "./redactError";

/** The system log is not encrypted, so it gets no audit content. */
export const consoleErrorLog: ErrorLog = {
  // eslint-disable-next-line no-console -- React Native writes the console to the system log.
  logError: (error, source) => console.warn(redactError(error, source)),
};
