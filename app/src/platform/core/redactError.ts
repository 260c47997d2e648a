import type { ErrorSource } from "./CrashReporter";
import type { HandledErrorSource } from "./ErrorLog";

const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,60}$/;
/** A position in a script, as Hermes and V8 print it. */
const STACK_FRAME_PATTERN =
  /^\s+at .*\.(\w*bundle|[cm]?[jt]sx?)\b\S*:\d+:\d+\)?$/;

const listStackFrames = ({ stack = "", message }: Error): string[] => {
  // The stack starts with the message, whose lines can look like frames.
  const messageIndex = stack.indexOf(message);
  if (messageIndex < 0) return [];
  return stack
    .slice(messageIndex + message.length)
    .split("\n")
    .filter((line) => STACK_FRAME_PATTERN.test(line));
};

const describeError = (error: Error): string =>
  [error.name, "code" in error ? error.code : undefined]
    .filter((part) => typeof part === "string" && IDENTIFIER_PATTERN.test(part))
    .join(" ");

/**
 * Copies the name, code and stack frames of `error`. The message, cause and
 * other properties are dropped: they can quote SQL parameters or a request.
 */
export const redactError = (
  error: unknown,
  source: ErrorSource | HandledErrorSource,
): Error => {
  const isError = error instanceof Error;
  const redacted = new Error(
    `${source}: ${isError ? describeError(error) : typeof error}`,
  );
  redacted.stack = [
    `Error: ${redacted.message}`,
    ...(isError ? listStackFrames(error) : []),
  ].join("\n");
  return redacted;
};
