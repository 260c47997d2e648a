export type HandledErrorSource = "session" | "media";

/** For errors that the app handles. Nothing in it leaves the device. */
export interface ErrorLog {
  logError(error: unknown, source: HandledErrorSource): void;
}
