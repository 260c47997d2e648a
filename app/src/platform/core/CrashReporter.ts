/** Where an error was caught. A closed set, so that it cannot hold user data. */
export type ErrorSource = "unhandled" | "render" | "session" | "sync" | "media";

export interface CrashReporter {
  /** Accepts any thrown value. Its message never leaves the device. */
  recordError(error: unknown, source: ErrorSource): void;
}
