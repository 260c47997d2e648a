/** Where an error was caught. A closed set, so that it cannot hold user data. */
export type ErrorSource = "unhandled" | "render" | "sync";

/** For unhandled errors and sync errors only. Others go to `ErrorLog`. */
export interface CrashReporter {
  /** Accepts any thrown value. Its message never leaves the device. */
  recordError(error: unknown, source: ErrorSource): void;
}
